import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { shadows, space } from '../../constants/theme';
import { guardTap } from './tapGuard';
import { Words } from './Words';

const DIAMETER = 120;

/** Paper has no round button with a label under its icon. */
export function RoundButton({ label, hint, icon, color, onPress }) {
  const { colors } = useTheme();
  // It grows with large text, so that the label stays inside.
  const size = DIAMETER * Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const look = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] };
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={guardTap(onPress)}
      style={({ pressed }) => [styles.button, look, pressed && styles.pressed]}
    >
      <Icon source={icon} size={28} color={colors.onRoundButton} />
      <Words kind="tag" color="onRoundButton" centered maxFontSizeMultiplier={2} style={styles.label}>
        {label}
      </Words>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md + space.xs,
  },
  pressed: { transform: [{ scale: 0.95 }] },
  label: { textTransform: 'uppercase' },
});
