import { ActionButton } from '../components/ui/Buttons';
import { Page } from '../components/ui/Page';
import { WorkHoursCard } from '../components/WorkHoursCard';
import { useActions } from '../hooks/useBlocker';
import { strings } from '../i18n/strings';

export function WorkHours({ navigation }) {
  const { finishOnboarding } = useActions();
  const footer = <ActionButton label={strings.workHours.confirm} onPress={() => finishOnboarding()} />;
  return (
    <Page pushed title={strings.workHours.title} onBack={navigation.goBack} footer={footer}>
      <WorkHoursCard />
    </Page>
  );
}
