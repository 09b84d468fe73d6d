import { strings } from '../../i18n/strings';
import { ActionButton } from '../ui/Buttons';
import { FormSheet } from '../ui/Sheet';

/** `item` is `{ entry, remove, onSaved }`. Only a saved entry has `remove`, and `onSaved` is given its start. */
export function EntrySheet({ words, form, item: { remove }, visible, close, children }) {
  return (
    <FormSheet title={remove ? words.edit : words.add} form={form} visible={visible} onClose={close}>
      {children}
      {remove && (
        <ActionButton
          tone="outlinedDanger"
          label={strings.common.delete}
          onPress={async () => (await remove()).ok && close()}
        />
      )}
    </FormSheet>
  );
}
