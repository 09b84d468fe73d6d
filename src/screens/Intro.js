import { ActionButton } from '../components/Buttons';
import { TitledCard } from '../components/Cards';
import { Emblem } from '../components/Emblem';
import { Page } from '../components/Page';
import { InfoRow } from '../components/Rows';
import { Hint } from '../components/Words';
import { useGrantScreenTime } from '../hooks/useGrantScreenTime';
import { strings } from '../i18n/strings';

const text = strings.intro;

export function Intro() {
  const grant = useGrantScreenTime();
  return (
    <Page pushed footer={<ActionButton label={text.grant} onPress={grant} />}>
      <Emblem icon="briefcase-clock" color="primary" title={strings.appName} message={text.lead} />
      <TitledCard>
        <InfoRow icon="clock-outline" {...text.hours} />
        <InfoRow icon="bell-ring-outline" {...text.onCall} />
        <InfoRow icon="shield-check-outline" {...text.privacy} />
      </TitledCard>
      <Hint centered>{text.why}</Hint>
    </Page>
  );
}
