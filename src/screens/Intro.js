import { ActionButton } from '../components/ui/Buttons';
import { SectionCard } from '../components/ui/Cards';
import { Emblem } from '../components/ui/Emblem';
import { Page } from '../components/ui/Page';
import { ListRow } from '../components/ui/Rows';
import { Hint } from '../components/ui/Words';
import { useGrantScreenTime } from '../hooks/useGrantScreenTime';
import { strings } from '../i18n/strings';

const text = strings.intro;

export function Intro() {
  const grant = useGrantScreenTime();
  return (
    <Page pushed footer={<ActionButton label={text.grant} onPress={grant} />}>
      <Emblem icon="briefcase-clock" color="primary" title={strings.appName} message={text.lead} />
      <SectionCard>
        <ListRow icon="clock-outline" {...text.hours} />
        <ListRow icon="bell-ring-outline" {...text.shifts} />
        <ListRow icon="shield-check-outline" {...text.privacy} />
      </SectionCard>
      <Hint centered>{text.why}</Hint>
    </Page>
  );
}
