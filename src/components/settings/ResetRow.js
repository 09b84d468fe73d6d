import { useState } from 'react';
import { useActions } from '../../hooks/useBlocker';
import { useSheet } from '../../hooks/useSheet';
import { strings } from '../../i18n/strings';
import { ListRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Words } from '../ui/Words';

const text = strings.settings;

export function ResetRow({ onReset }) {
  const { reset } = useActions();
  const sheet = useSheet();
  const [busy, setBusy] = useState(false);

  async function start() {
    setBusy(true);
    await reset();
    setBusy(false);
    sheet.close();
    onReset?.();
  }

  const label = busy ? strings.common.resetting : text.resetConfirm;
  const confirm = { label, tone: 'danger', busy, onPress: start };
  return (
    <>
      <ListRow
        icon="delete"
        color="error"
        title={text.reset}
        detail={text.resetHint}
        onPress={() => sheet.open(true)}
      />
      {sheet.item && (
        <Sheet title={text.resetQuestion} visible={sheet.visible} onClose={sheet.close} confirm={confirm}>
          <Words centered>{text.resetWarning}</Words>
        </Sheet>
      )}
    </>
  );
}
