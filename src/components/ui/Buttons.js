import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { space, TOUCH_TARGET } from '../../constants/theme';
import { Words } from './Words';

/** A touch target that dims while pressed. */
export const Tappable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    {...props}
  />
);

// Each is [fill, text]; without a fill, the button is outlined.
const TONES = {
  filled: ['primary', 'onPrimary'],
  danger: ['error', 'onError'],
  outlined: [null, 'primary'],
  outlinedDanger: [null, 'error'],
};

/** Paper's own button is 40 pt high and cuts off a long label, so this one keeps its look and wraps. */
export function ActionButton({ label, icon, tone = 'filled', color, style, ...props }) {
  const { colors } = useTheme();
  const [fill, text] = [TONES[tone][0], color ?? TONES[tone][1]];
  const look = { backgroundColor: colors[fill], borderColor: colors[fill ?? color ?? 'outline'] };
  return (
    <Tappable aria-label={label} style={[styles.button, look, style]} {...props}>
      {icon && <Icon source={icon} size={20} color={colors[text]} />}
      <Words color={text} centered style={styles.label}>
        {label}
      </Words>
    </Tappable>
  );
}

export function IconAction({ label, icon, color = 'primary', ...props }) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} style={styles.icon} {...props}>
      <Icon source={icon} size={24} color={colors[color]} />
    </Tappable>
  );
}

export const ButtonRow = ({ buttons }) => (
  <View style={styles.row}>
    {buttons.map((button) => (
      <ActionButton key={button.label} style={styles.share} {...button} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
  },
  label: { fontWeight: '600', flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: space.md },
  share: { flex: 1 },
});
