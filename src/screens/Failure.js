import { useState } from 'react';
import { ResetRow } from '../components/settings/ResetRow';
import { ActionButton } from '../components/ui/Buttons';
import { SectionCard } from '../components/ui/Cards';
import { Emblem } from '../components/ui/Emblem';
import { Page } from '../components/ui/Page';
import { ListRow } from '../components/ui/Rows';
import { Sheet } from '../components/ui/Sheet';
import { Hint, LiveWords, Words } from '../components/ui/Words';
import { useActions, useBlocker } from '../hooks/useBlocker';
import { useSheet } from '../hooks/useSheet';
import { strings } from '../i18n/strings';
import { statusOf } from '../store/selectors';

const text = strings.failure;

function DiscardRow({ title, detail, warning }) {
  const { discardUnreadable } = useActions();
  const sheet = useSheet();
  function discard() {
    sheet.close();
    discardUnreadable();
  }
  const confirm = { label: strings.common.continue, tone: 'danger', onPress: discard };
  return (
    <>
      <ListRow icon="history" title={title} detail={detail} onPress={() => sheet.open(true)} />
      {sheet.item && (
        <Sheet title={`${title}?`} visible={sheet.visible} onClose={sheet.close} confirm={confirm}>
          <Words centered>{warning}</Words>
        </Sheet>
      )}
    </>
  );
}

/**
 * For data that cannot be loaded, and without a `problem` for a crashed screen.
 * It shows no error text, which could hold the token.
 */
export function Failure({ problem, resetErrorBoundary }) {
  const { allowForAnHour, refresh, unblock } = useActions();
  const [hasAsked, setAsked] = useState(false);
  const isAvailable = useBlocker((state) => !problem && statusOf(state) === 'available');
  // Behind a crashed screen the plan still runs, and would block again at its next rebuild.
  const wayOut = problem
    ? {
        action: unblock,
        label: text.unblock,
        done: problem === 'resetFailed' ? text.unblockedBeforeReset : text.unblocked,
      }
    : {
        action: allowForAnHour,
        label: strings.home.allow,
        done: isAvailable ? text.allowed : text.notConfirmed,
      };

  return (
    <Page pushed>
      <SectionCard>
        <Emblem
          icon="alert"
          color="error"
          title={problem ? text.title : text.crashTitle}
          message={strings.problems[problem ?? 'unexpected']}
        />
        {!hasAsked && <Hint centered>{text.mayBeBlocked}</Hint>}
        <ActionButton label={strings.common.tryAgain} onPress={() => refresh().then(resetErrorBoundary)} />
        <ActionButton
          tone="outlined"
          label={wayOut.label}
          onPress={async () => setAsked((await wayOut.action()).ok)}
        />
        <LiveWords centered>{hasAsked ? wayOut.done : ''}</LiveWords>
      </SectionCard>
      <SectionCard>
        {problem in text.discard && <DiscardRow {...text.discard[problem]} />}
        <ResetRow onReset={resetErrorBoundary} />
      </SectionCard>
    </Page>
  );
}
