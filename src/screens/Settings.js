import { privacyPolicyUrl } from '../../identity.json';
import { SectionCard } from '../components/ui/Cards';
import { Page } from '../components/ui/Page';
import { ResetRow } from '../components/settings/ResetRow';
import { ListRow } from '../components/ui/Rows';
import { Hint } from '../components/ui/Words';
import { useBlocker, usePhone, useSetting } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { useGrantScreenTime } from '../hooks/useGrantScreenTime';
import { useWakeRecord } from '../hooks/useWakeRecord';
import { describeSelection } from '../i18n/describe';
import { strings } from '../i18n/strings';
import { usableCounts } from '../store/selectors';

const text = strings.settings;

function LastCheckRow({ onPress }) {
  const record = useWakeRecord();
  const describe = useDescriber();
  const { lastChecked, never } = strings.wakes;
  const last = record?.wakes?.[0];
  const when = last ? describe.dateAndTime(last.at) : never;
  const detail = record?.ok ? when : record?.message;
  return <ListRow icon="history" title={lastChecked} detail={detail} onPress={onPress} />;
}

export function Settings({ navigation }) {
  const grant = useGrantScreenTime();
  const { openURL } = usePhone();
  const counts = useBlocker(usableCounts);
  const authorized = useSetting('screenTimeAuthorized');
  return (
    <Page title={strings.tabs.Settings}>
      <SectionCard title={text.blocking}>
        <ListRow
          icon="apps"
          title={text.repick}
          detail={describeSelection(counts)}
          onPress={() => navigation.navigate('PickApps')}
        />
        <ListRow
          icon="timer-sand"
          title={strings.banners.regrant}
          detail={authorized ? text.granted : text.notGranted}
          onPress={grant}
        />
        <LastCheckRow onPress={() => navigation.navigate('RecentChecks')} />
      </SectionCard>
      <SectionCard title={text.data}>
        <ResetRow />
      </SectionCard>
      <SectionCard title={text.about}>
        {text.statement.map((sentence) => (
          <Hint key={sentence}>{sentence}</Hint>
        ))}
        {Boolean(privacyPolicyUrl) && (
          <ListRow
            icon="shield-check-outline"
            title={text.privacyPolicy}
            trailing="open-in-new"
            onPress={() => openURL(privacyPolicyUrl)}
          />
        )}
      </SectionCard>
    </Page>
  );
}
