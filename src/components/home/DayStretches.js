import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, useTheme } from 'react-native-paper';
import { space } from '../../constants/theme';
import { causesOnDay, entriesBehind, stretchesFrom } from '../../engine';
import { useMinute } from '../../hooks/useMinute';
import { describeHeading, describeStretch } from '../../i18n/describePlan';
import { DecidingEntry } from './DecidingEntry';
import { SectionCard } from '../ui/Cards';
import { Words } from '../ui/Words';

// A rebuild makes every stretch anew, and most are as they were.
const Stretch = memo(function Stretch({ blocked, times, meaning, behind }) {
  const { colors } = useTheme();
  const [icon, color] = blocked ? ['lock', 'primary'] : ['lock-open-variant', 'secondary'];
  return (
    <>
      <Divider />
      <View testID="stretch-row" style={styles.stretch}>
        <Icon source={icon} size={20} color={colors[color]} />
        <View style={styles.words}>
          <Words testID="stretch">
            <Words style={styles.times}>{times}</Words> {meaning}
          </Words>
          {behind && <DecidingEntry entries={behind} />}
        </View>
      </View>
    </>
  );
}, isEqual);

/** One day of the plan, stretch by stretch. Today begins at the present. */
export const DayStretches = memo(function DayStretches({ day, isToday, causes, describe }) {
  const stretches = stretchesFrom(day, useMinute());
  const causesOfDay = causesOnDay(day.start, causes);
  return (
    <SectionCard title={describeHeading(day, isToday, describe)}>
      {stretches.map((stretch, index) => (
        <Stretch
          key={stretch.end}
          blocked={stretch.blocked}
          behind={entriesBehind(stretch, causesOfDay)}
          {...describeStretch(stretch, { day, isUnderWay: isToday && index === 0 }, describe)}
        />
      ))}
    </SectionCard>
  );
});

const styles = StyleSheet.create({
  stretch: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  words: { flex: 1, gap: space.xs },
  times: { fontWeight: 'bold' },
});
