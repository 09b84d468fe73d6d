import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { LARGEST_SCALE_SIDE_BY_SIDE, radius, space } from '../../constants/theme';
import { shortTitle } from '../../i18n/describe';
import { SectionCard } from './Cards';
import { Hint, Words } from './Words';

const BADGE_TONES = {
  blue: ['primaryContainer', 'onPrimaryContainer'],
  green: ['secondaryContainer', 'onSecondaryContainer'],
  orange: ['tertiaryContainer', 'onTertiaryContainer'],
  grey: ['outlineVariant', 'onSurface'],
};

// Paper's Chip is a button to VoiceOver even without an action, and its Badge cannot wrap.
function Badge({ label, tone }) {
  const { colors } = useTheme();
  const [fill, text] = BADGE_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Words kind="tag" color={text}>
        {label}
      </Words>
    </View>
  );
}

/** A shift, day off or event in a list. A badge is `{ label, tone }`, and `children` is the row's button. */
export function EntryCard({ title, when, badges, muted, children }) {
  const stacked = useWindowDimensions().fontScale > LARGEST_SCALE_SIDE_BY_SIDE;
  return (
    <View style={styles.spacing}>
      <SectionCard style={stacked ? styles.stack : styles.row}>
        <View style={[styles.text, stacked ? styles.wide : styles.share]}>
          <Words kind="cardTitle" color={muted ? 'onSurfaceVariant' : 'onSurface'}>
            {shortTitle(title)}
          </Words>
          <Hint>{when}</Hint>
          <View style={styles.badges}>
            {badges.filter(Boolean).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
        {children}
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  spacing: { marginBottom: space.sm },
  stack: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  text: { gap: space.xs },
  wide: { alignSelf: 'stretch' },
  share: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  badge: { borderRadius: radius.banner, paddingHorizontal: space.sm, paddingVertical: space.xs },
});
