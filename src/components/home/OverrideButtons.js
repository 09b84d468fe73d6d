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

/** Its effect is written in the `direction` of the free half of the row, or below it if there is none. */
function QuietButton({ direction, effect, ...button }) {
  const part = direction !== 'column' && styles.half;
  return (
    <View style={[styles.quiet, { flexDirection: direction }]}>
      <View style={part}>
        <ActionButton tone="outlined" accessibilityHint={effect} {...button} />
      </View>
      <View style={part}>
        <Hint kind="caption" centered>
          {effect}
        </Hint>
      </View>
    </View>
  );
}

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
  const offersKeepOpen = !mayBeBlocked && keepOpenUntil !== null;
  const round = mayBeBlocked
    ? { label: text.allow, icon: 'lock-open-variant', color: 'allowButton', onPress: allowForAnHour }
    : { label: text.block, icon: 'lock', color: 'blockButton', onPress: blockNow };
  const allowEffect = effectOf(allow) + (override?.kind === 'block' ? text.andEndBlock : '');
  const roundEffect = mayBeBlocked ? allowEffect : text.wouldBlock(until(block.until), block.takesShift);
  const cancelEffect =
    cancel.blocked === blocked ? text.wouldStay(blocked, until(cancel.nextChange)) : effectOf(cancel);

  return (
    <View>
      <View style={styles.round}>
        <RoundButton hint={roundEffect} {...round} />
        <Hint centered>{roundEffect}</Hint>
      </View>
      {/* Each keeps to its own half, so that Cancel override never comes to lie where Keep open was tapped. */}
      <View style={styles.quietRow}>
        {offersKeepOpen && (
          <QuietButton
            direction={override ? 'column' : 'row'}
            label={text.keepOpen(describe.time(keepOpenUntil))}
            effect={allow.nextChange === keepOpenUntil ? text.wouldRenew : effectOf(allow)}
            onPress={allowForAnHour}
          />
        )}
        {override && (
          <QuietButton
            direction={offersKeepOpen ? 'column' : 'row-reverse'}
            icon="undo"
            label={text.cancelOverride}
            effect={cancelEffect}
            onPress={cancelOverride}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', gap: space.sm },
  quietRow: { alignSelf: 'stretch', flexDirection: 'row', gap: space.sm },
  quiet: { flex: 1, marginTop: space.sm, rowGap: space.xs, columnGap: space.sm },
  half: { flex: 1, justifyContent: 'center' },
});
