import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { shortTitle } from '../../i18n/describe';
import { TitledCard } from './Cards';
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
export const EntryCard = ({ title, when, badges, muted, children }) => (
  <View style={styles.spacing}>
    {' '}
    <TitledCard style={styles.card}>
      <View style={styles.text}>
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
    </TitledCard>
  </View>
);

const styles = StyleSheet.create({
  spacing: { marginBottom: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  text: { flex: 1, gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  badge: { borderRadius: radius.banner, paddingHorizontal: space.sm, paddingVertical: space.xs },
});
