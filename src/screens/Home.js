import { StyleSheet, View } from 'react-native';
import { Divider, Icon, useTheme } from 'react-native-paper';
import { ActionButton } from '../components/ui/Buttons';
import { SectionCard } from '../components/ui/Cards';
import { DecidingEntry } from '../components/home/DecidingEntry';
import { HomeBanners } from '../components/home/HomeBanners';
import { PlanStrip } from '../components/home/PlanStrip';
import { Page } from '../components/ui/Page';
import { RoundButton } from '../components/ui/RoundButton';
import { Hint, LiveWords, Words } from '../components/ui/Words';
import { space } from '../constants/theme';
import { namesBehind } from '../engine';
import { useActions, useBlocker, useSetting } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { strings } from '../i18n/strings';
import { followsPlan, statusOf } from '../store/selectors';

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
  const { at, blocked, reason, nextChange, blockWouldEnd } = useBlocker((state) => state.moment);
  const names = useBlocker((state) => state.namesOnHome);
  const hasOverride = useBlocker((state) => state.records.override !== null);
  const { allowForAnHour, blockNow, cancelOverride } = useActions();
  const describe = useDescriber(at);
  const behind = namesBehind({ start: at, end: at + 1, reason }, names, useSetting('meetingLeadMin'));
  const why = describe.reason(reason);
  // Without Screen Time's word, work apps may be blocked whatever the plan says.
  const mayBeBlocked = blocked || status === 'unconfirmed';

  return (
    <>
      <StatusCard status={status}>
        <Hint kind="value" numberOfLines={2}>
          {status === 'unconfirmed' ? text.intended(blocked, why) : why}
        </Hint>
        <DecidingEntry entries={behind} isNamedAbove={reason.code === 'holiday'} />
        <Divider style={styles.divider} />
        <View accessible style={styles.heading}>
          <Hint kind="value">{text.nextChange}</Hint>
          <Words kind="cardTitle">
            {nextChange === null ? text.noChange : describe.upcoming(nextChange)}
          </Words>
        </View>
      </StatusCard>
      <View style={styles.overrides}>
        {mayBeBlocked ? (
          <RoundButton
            label={text.allow}
            icon="lock-open-variant"
            color="allowButton"
            onPress={() => allowForAnHour()}
          />
        ) : (
          <>
            <RoundButton label={text.block} icon="lock" color="blockButton" onPress={() => blockNow()} />
            <Hint centered>{text.blocksUntil(describe.until(blockWouldEnd))}</Hint>
          </>
        )}
        {hasOverride && (
          <ActionButton
            tone="outlined"
            icon="undo"
            label={text.cancelOverride}
            onPress={() => cancelOverride()}
          />
        )}
      </View>
    </>
  );
}

export function Home({ navigation }) {
  const status = useBlocker(statusOf);
  return (
    <Page>
      {followsPlan(status) ? (
        <PlanInForce status={status} />
      ) : (
        <StatusCard status={status}>
          <Hint kind="value">{text[status]}</Hint>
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
  overrides: { alignItems: 'center', gap: space.sm, marginVertical: space.xs },
});
