import { ButtonRow } from '../components/ui/Buttons';
import { TitledCard } from '../components/ui/Cards';
import { Emblem } from '../components/ui/Emblem';
import { Page } from '../components/ui/Page';
import { usePhone, useSetting } from '../hooks/useBlocker';
import { useGrantScreenTime } from '../hooks/useGrantScreenTime';
import { strings } from '../i18n/strings';

export function AccessDenied({ navigation, route }) {
  const grant = useGrantScreenTime();
  const { openSettings } = usePhone();
  const onboarded = useSetting('onboarded');
  const buttons = [
    { label: strings.common.openSettings, tone: 'outlined', onPress: () => openSettings() },
    { label: strings.common.tryAgain, onPress: grant },
  ];
  return (
    <Page
      pushed
      title={strings.accessDenied.title}
      onBack={onboarded && navigation.goBack}
      footer={<ButtonRow buttons={buttons} />}
    >
      <TitledCard>
        <Emblem
          icon="alert"
          color="error"
          title={strings.accessDenied.heading}
          message={route.params.message}
        />
      </TitledCard>
    </Page>
  );
}
