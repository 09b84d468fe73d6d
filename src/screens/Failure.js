import { ActionButton } from '../components/ui/Buttons';
import { TitledCard } from '../components/ui/Cards';
import { Emblem } from '../components/ui/Emblem';
import { Page } from '../components/ui/Page';
import { ResetRow } from '../components/ResetRow';
import { useActions } from '../hooks/useBlocker';
import { strings } from '../i18n/strings';

/** For unreadable data and for a crashed screen. It shows no error text, which could hold the token. */
export function Failure({ problem = 'unexpected', resetErrorBoundary }) {
  const { refresh } = useActions();
  const message = `${strings.problems[problem]} ${strings.failure.shieldKept}`;
  return (
    <Page pushed>
      <TitledCard>
        <Emblem icon="alert" color="error" title={strings.failure.title} message={message} />
        <ActionButton label={strings.common.tryAgain} onPress={() => refresh().then(resetErrorBoundary)} />
      </TitledCard>
      <TitledCard>
        <ResetRow />
      </TitledCard>
    </Page>
  );
}
