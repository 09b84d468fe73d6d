import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, useTheme } from 'react-native-paper';
import { space } from '../constants/theme';
import { describeDate, describeStretch } from '../i18n/describePlan';
import { DecidingEntry } from './DecidingEntry';
import { TitledCard } from './ui/Cards';
import { Words } from './ui/Words';

function Stretch({ stretch, day, entries, describe }) {
  const { colors } = useTheme();
  const { times, meaning } = describeStretch(stretch, day, describe);
  const [icon, color] = stretch.blocked ? ['lock', 'primary'] : ['lock-open-variant', 'secondary'];
  return (
    <>
      <Divider />
      <View style={styles.stretch}>
        <Icon source={icon} size={20} color={colors[color]} />
        <View style={styles.words}>
          <Words testID="stretch">
            <Words style={styles.times}>{times}</Words> {meaning}
          </Words>
          <DecidingEntry stretch={stretch} entries={entries} />
        </View>
      </View>
    </>
  );
}

/** One day of the plan, stretch by stretch. */
export const DayStretches = memo(function DayStretches({ day, isToday, entries, describe }) {
  return (
    <TitledCard title={describeDate(day, isToday, describe)}>
      {day.stretches.map((stretch) => (
        <Stretch key={stretch.start} stretch={stretch} day={day} entries={entries} describe={describe} />
      ))}
    </TitledCard>
  );
});

const styles = StyleSheet.create({
  stretch: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  words: { flex: 1, gap: space.xs },
  times: { fontWeight: 'bold' },
});
