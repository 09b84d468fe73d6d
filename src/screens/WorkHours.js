import { useState } from 'react';
import { ActionButton } from '../components/ui/Buttons';
import { Notice } from '../components/ui/Notice';
import { Page } from '../components/ui/Page';
import { Hint } from '../components/ui/Words';
import { WorkHoursCard } from '../components/schedule/WorkHoursCard';
import { useActions, useSetting } from '../hooks/useBlocker';
import { strings } from '../i18n/strings';

const text = strings.workHours;

function HoursLostNotice() {
  const { unblock } = useActions();
  const [unblocked, setUnblocked] = useState(false);
  const action = { label: text.unblock, onPress: async () => setUnblocked((await unblock()).ok) };
  const message = `${text.lost} ${unblocked ? text.unblocked : text.mayBeBlocked}`;
  return <Notice tone="warning" message={message} action={!unblocked && action} />;
}

export function WorkHours({ navigation }) {
  const { finishOnboarding } = useActions();
  const hoursLost = useSetting('hoursLost');
  const footer = (
    <>
      <Hint centered maxFontSizeMultiplier={2}>
        {text.wayOut}
      </Hint>
      <ActionButton label={text.confirm} onPress={() => finishOnboarding()} />
    </>
  );
  return (
    <Page pushed title={text.title} onBack={navigation.goBack} footer={footer}>
      {hoursLost && <HoursLostNotice />}
      <WorkHoursCard />
    </Page>
  );
}
