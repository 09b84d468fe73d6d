import { TitledCard } from '../components/ui/Cards';
import { Page } from '../components/ui/Page';
import { ResetRow } from '../components/ResetRow';
import { InfoRow } from '../components/ui/Rows';
import { Hint } from '../components/ui/Words';
import { useSetting } from '../hooks/useBlocker';
import { useGrantScreenTime } from '../hooks/useGrantScreenTime';
import { describeSelection } from '../i18n/describe';
import { strings } from '../i18n/strings';

const text = strings.settings;

export function Settings({ navigation }) {
  const grant = useGrantScreenTime();
  const counts = useSetting('selectionCounts');
  const authorized = useSetting('screenTimeAuthorized');
  return (
    <Page title={strings.tabs.Settings}>
      <TitledCard title={text.blocking}>
        <InfoRow
          icon="apps"
          title={text.repick}
          detail={describeSelection(counts)}
          onPress={() => navigation.navigate('PickApps')}
        />
        <InfoRow
          icon="timer-sand"
          title={strings.banners.regrant}
          detail={authorized ? text.granted : text.notGranted}
          onPress={grant}
        />
      </TitledCard>
      <TitledCard title={text.data}>
        <ResetRow />
      </TitledCard>
      <TitledCard title={text.about}>
        {text.statement.map((sentence) => (
          <Hint key={sentence}>{sentence}</Hint>
        ))}
      </TitledCard>
    </Page>
  );
}
