import { StyleSheet, View } from 'react-native';
import { Divider, Icon, useTheme } from 'react-native-paper';
import { ActionButton } from '../components/ui/Buttons';
import { SectionCard } from '../components/ui/Cards';
import { DecidingEntry, LATE_TITLE } from '../components/home/DecidingEntry';
import { HomeBanners } from '../components/home/HomeBanners';
import { OverrideButtons } from '../components/home/OverrideButtons';
import { PlanStrip } from '../components/home/PlanStrip';
import { Page } from '../components/ui/Page';
import { Hint, LiveWords, Words } from '../components/ui/Words';
import { space } from '../constants/theme';
import { entriesBehind, stretchesFrom } from '../engine';
import { useBlocker } from '../hooks/useBlocker';
import { useCalendarCauses } from '../hooks/useCalendarCauses';
import { useDescriber } from '../hooks/useDescriber';
import { useMinute } from '../hooks/useMinute';
import { strings } from '../i18n/strings';
import { followsPlan, namedReason, statusOf } from '../store/selectors';

const text = strings.home;

const STATUS_LOOKS = {
  blocked: { icon: 'lock', color: 'primary' },
  available: { icon: 'lock-open-variant', color: 'secondary' },
  checking: { icon: 'timer-sand', color: 'onSurfaceVariant' },
  unconfirmed: { icon: 'alert', color: 'tertiary' },
  notActive: { icon: 'alert', color: 'error' },
  noSelection: { icon: 'apps', color: 'primary' },
};

function StatusCard({ status, children }) {
  const { colors } = useTheme();
  const { icon, color } = STATUS_LOOKS[status];
  return (
    <SectionCard prominent>
      <View style={styles.heading}>
        <Words kind="value">{text.heading}</Words>
        <Icon source={icon} size={24} color={colors[color]} />
      </View>
      <LiveWords kind="status" color={color} role="heading" maxFontSizeMultiplier={1.3}>
        {text.status[status]}
      </LiveWords>
      {children}
    </SectionCard>
  );
}

function PlanInForce({ status }) {
  const moment = useBlocker((state) => state.moment);
  const { blocked, reason, nextChange } = moment;
  const causes = useCalendarCauses();
  const today = useBlocker((state) => state.days[0]);
  const now = useMinute();
  const describe = useDescriber();
  // Beneath a block may lie a vacation, which would outlast Cancel override.
  const deciding = (reason.code === 'block' && stretchesFrom(today, now)[0]?.reason) || reason;
  const behind = entriesBehind({ start: now, end: now + 1, reason: deciding }, causes);
  const why = describe.reason(namedReason(moment, causes));

  return (
    <>
      <StatusCard status={status}>
        <Hint kind="value" numberOfLines={2} {...(reason.code === 'holiday' && LATE_TITLE)}>
          {status === 'unconfirmed' ? text.intended(blocked, why) : why}
        </Hint>
        {behind && <DecidingEntry entries={behind} />}
        <Divider style={styles.divider} />
        <View accessible style={styles.heading}>
          <Hint kind="value">{text.nextChange}</Hint>
          <Words kind="cardTitle">
            {nextChange === null ? text.noChange : describe.upcoming(nextChange)}
          </Words>
        </View>
      </StatusCard>
      <OverrideButtons now={now} isUnconfirmed={status === 'unconfirmed'} />
    </>
  );
}

export function Home({ navigation }) {
  const status = useBlocker(statusOf);
  const enforcement = useBlocker((state) => state.enforcement.state);
  return (
    <Page>
      {followsPlan(status) ? (
        <PlanInForce status={status} />
      ) : (
        <StatusCard status={status}>
          <Hint kind="value">
            {status === 'noSelection' ? text.noSelection[enforcement] : text.notActive}
          </Hint>
          {status === 'noSelection' && (
            <ActionButton label={text.pick} onPress={() => navigation.navigate('PickApps')} />
          )}
        </StatusCard>
      )}
      <HomeBanners />
      {followsPlan(status) && <PlanStrip />}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  divider: { marginVertical: space.xs },
});
