import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { previewOverrides } from '../../engine';
import { useActions, useBlocker } from '../../hooks/useBlocker';
import { useDescriber } from '../../hooks/useDescriber';
import { strings } from '../../i18n/strings';
import { ActionButton } from '../ui/Buttons';
import { RoundButton } from '../ui/RoundButton';
import { Hint } from '../ui/Words';

const text = strings.home;

const QuietButton = ({ effect, ...button }) => (
  <View style={styles.quiet}>
    <ActionButton tone="outlined" accessibilityHint={effect} {...button} />
    <Hint kind="caption" centered>
      {effect}
    </Hint>
  </View>
);

/** The round button and the quieter ones under it, each with what a tap would do. */
export function OverrideButtons({ now, isUnconfirmed }) {
  const { allowForAnHour, blockNow, cancelOverride } = useActions();
  const schedule = useBlocker((state) => state.schedule);
  const override = useBlocker((state) => state.records.override);
  const blocked = useBlocker((state) => state.moment.blocked);
  const describe = useDescriber();
  const { allow, keepOpenUntil, block, cancel } = useMemo(
    () => previewOverrides(schedule, override, now),
    [schedule, override, now],
  );

  const until = (instant) => instant && describe.until(instant);
  const effectOf = (moment) => (moment.blocked ? text.wouldBlock : text.wouldOpen)(until(moment.nextChange));
  // Without Screen Time's word, work apps may be blocked whatever the plan says.
  const mayBeBlocked = blocked || isUnconfirmed;
  const round = mayBeBlocked
    ? { label: text.allow, icon: 'lock-open-variant', color: 'allowButton', onPress: allowForAnHour }
    : { label: text.block, icon: 'lock', color: 'blockButton', onPress: blockNow };
  const roundEffect = mayBeBlocked ? effectOf(allow) : text.wouldBlock(until(block.until), block.takesShift);
  const cancelEffect =
    cancel.blocked === blocked ? text.wouldStay(blocked, until(cancel.nextChange)) : effectOf(cancel);

  return (
    <View style={styles.buttons}>
      <RoundButton hint={roundEffect} {...round} />
      <Hint centered>{roundEffect}</Hint>
      {!mayBeBlocked && keepOpenUntil && (
        <QuietButton
          label={text.keepOpen(describe.time(keepOpenUntil))}
          effect={allow.nextChange === keepOpenUntil ? text.wouldRenew : effectOf(allow)}
          onPress={allowForAnHour}
        />
      )}
      {override && (
        <QuietButton icon="undo" label={text.cancelOverride} effect={cancelEffect} onPress={cancelOverride} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'center', gap: space.sm },
  quiet: { alignSelf: 'stretch', alignItems: 'center', gap: space.xs },
});
