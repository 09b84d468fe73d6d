import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { describeDay } from '../../i18n/describePlan';
import { Tappable } from '../ui/Buttons';
import { Words } from '../ui/Words';

const KIND_LOOKS = {
  workHours: { icon: 'briefcase-outline', color: 'primary' },
  shift: { icon: 'bell-ring-outline', color: 'secondary' },
  dayOff: { icon: 'beach', color: 'tertiary' },
  holiday: { icon: 'party-popper', color: 'tertiary' },
  free: { icon: 'sofa-outline', color: 'onSurfaceVariant' },
};
// Seven tiles share a line, however large the text.
const LARGEST_TEXT_SCALE = 1.5;

/** The day from left to right: a thin line, thick where work apps are open. */
function OpeningsBar({ day }) {
  const { colors } = useTheme();
  const share = (length) => `${(100 * length) / (day.end - day.start)}%`;
  return (
    <View style={styles.bar}>
      <View style={[styles.track, { backgroundColor: colors.outline }]} />
      {day.openings.map(({ start, end }) => (
        <View
          key={start}
          testID="opening"
          style={[
            styles.opening,
            { left: share(start - day.start), width: share(end - start), backgroundColor: colors.secondary },
          ]}
        />
      ))}
    </View>
  );
}

function Tile({ day, isToday, isChosen, describe, onChoose }) {
  const { colors } = useTheme();
  const { icon, color } = KIND_LOOKS[day.kind];
  const look = {
    backgroundColor: isToday ? colors.primaryContainer : colors.surface,
    borderColor: isChosen ? colors.primary : 'transparent',
  };
  const words = {
    color: isToday ? 'onPrimaryContainer' : 'onSurface',
    maxFontSizeMultiplier: LARGEST_TEXT_SCALE,
  };
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={describeDay(day, isToday, describe)}
      style={[styles.tile, look]}
      onPress={() => onChoose(day.date)}
    >
      <Words kind="caption" {...words}>
        {describe.weekday(day.start)}
      </Words>
      <Words kind="tag" {...words}>
        {new Date(day.start).getDate()}
      </Words>
      <Icon source={icon} size={20} color={colors[isToday ? words.color : color]} />
      <OpeningsBar day={day} />
    </Tappable>
  );
}

/** Every rebuild makes all days anew, and most are as they were. */
export const DayTile = memo(Tile, isEqual);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.banner,
    borderWidth: 2,
  },
  bar: { alignSelf: 'stretch', justifyContent: 'center', height: 6, margin: 2, marginTop: space.xs },
  track: { height: 1 },
  opening: { position: 'absolute', top: 0, bottom: 0, minWidth: 1, borderRadius: 1 },
});
