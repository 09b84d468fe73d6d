import { useEffect, useState } from 'react';
import { ButtonRow } from '../components/ui/Buttons';
import { SectionCard } from '../components/ui/Cards';
import { Emblem } from '../components/ui/Emblem';
import { Page } from '../components/ui/Page';
import { useActions, usePhone, useSetting } from '../hooks/useBlocker';
import { useStepAfterAccess } from '../hooks/useGrantScreenTime';
import { strings } from '../i18n/strings';

/** It leaves by itself once access is on, whether by Try again or in the iPhone's settings. */
export function AccessDenied({ navigation, route }) {
  const { grantScreenTime } = useActions();
  const { openSettings } = usePhone();
  const nextStep = useStepAfterAccess();
  const onboarded = useSetting('onboarded');
  const authorized = useSetting('screenTimeAuthorized');
  // A request can fail while access stays on, and that message has to be read.
  const [cameWithAccess] = useState(authorized);
  const [request, setRequest] = useState('refused');
  const isSolved = request === 'granted' || (request === 'refused' && authorized && !cameWithAccess);

  useEffect(() => {
    if (!isSolved) return;
    navigation.goBack();
    nextStep();
  }, [isSolved, navigation, nextStep]);

  async function tryAgain() {
    setRequest('pending');
    const { ok, message } = await grantScreenTime();
    if (!ok) navigation.setParams({ message });
    setRequest(ok ? 'granted' : 'refused');
  }

  const buttons = [
    { label: strings.common.openSettings, tone: 'outlined', onPress: () => openSettings() },
    { label: strings.common.tryAgain, onPress: tryAgain },
  ];
  return (
    <Page
      pushed
      title={strings.accessDenied.title}
      onBack={onboarded && navigation.goBack}
      footer={<ButtonRow buttons={buttons} />}
    >
      <SectionCard>
        <Emblem
          icon="alert"
          color="error"
          title={authorized ? strings.accessDenied.stillOn : strings.accessDenied.heading}
          message={route.params.message}
        />
      </SectionCard>
    </Page>
  );
}
