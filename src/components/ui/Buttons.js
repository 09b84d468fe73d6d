import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Icon, IconButton, TouchableRipple, useTheme } from 'react-native-paper';
import { LARGEST_SCALE_SIDE_BY_SIDE, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { guardTap } from './tapGuard';
import { Words } from './Words';

/** A touch target around anything. */
export const Tappable = ({ style, onPress, children, ...props }) => (
  <TouchableRipple
    borderless
    role="button"
    style={[styles.target, style, props.disabled && styles.dimmed]}
    onPress={guardTap(onPress)}
    {...props}
  >
    <>{children}</>
  </TouchableRipple>
);

const TONES = {
  filled: { mode: 'contained', fill: 'primary', text: 'onPrimary' },
  tonal: { mode: 'contained', fill: 'primaryContainer', text: 'onPrimaryContainer' },
  danger: { mode: 'contained', fill: 'error', text: 'onError' },
  outlined: { mode: 'outlined', text: 'primary' },
  outlinedDanger: { mode: 'outlined', text: 'error' },
  plain: { mode: 'text', text: 'primary' },
};

/** `color` replaces the tone's text colour. While `busy`, it shows a spinner and takes no tap. */
export function ActionButton({
  label,
  'aria-label': name = label,
  icon,
  tone = 'filled',
  color,
  busy,
  disabled = busy,
  maxFontSizeMultiplier,
  style,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const { mode, fill, text: toneText } = TONES[tone];
  const text = disabled ? 'onSurfaceVariant' : (color ?? toneText);
  // Paper cuts its own label off after one line, so ours goes into the icon's slot, where it can wrap.
  const face = () => (
    <View style={styles.face}>
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && <Icon source={icon} size={20} color={colors[text]} />}
      <Words
        kind="button"
        color={text}
        centered
        selectable={false}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Words>
    </View>
  );
  return (
    <Button
      compact
      mode={mode}
      icon={face}
      accessibilityLabel={name}
      buttonColor={colors[fill]}
      textColor={colors[text]}
      disabled={disabled}
      onPress={guardTap(onPress)}
      style={[styles.button, color && { borderColor: colors[color] }, style]}
      contentStyle={styles.content}
      labelStyle={styles.unusedLabel}
      {...props}
    />
  );
}

export function IconAction({ label, color = 'primary', repeatable, onPress, ...props }) {
  const { colors } = useTheme();
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={colors[color]}
      hitSlop={0}
      onPress={guardTap(onPress, repeatable)}
      style={styles.icon}
      {...props}
    />
  );
}

export function ButtonRow({ buttons }) {
  const stacked = useWindowDimensions().fontScale > LARGEST_SCALE_SIDE_BY_SIDE;
  return (
    <View style={stacked ? styles.stack : styles.row}>
      {buttons.map((button) => (
        <ActionButton key={button.label} style={!stacked && styles.share} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, borderRadius: radius.field },
  dimmed: { opacity: 0.6 },
  button: { borderRadius: TOUCH_TARGET / 2, maxWidth: '100%' },
  // Paper sets the icon's slot off by `space.sm` on the left.
  content: {
    flexDirection: 'column',
    alignItems: 'stretch',
    minHeight: TOUCH_TARGET,
    paddingRight: space.sm,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  label: { flexShrink: 1, minWidth: 0 },
  unusedLabel: { display: 'none' },
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.sm },
  share: { flex: 1 },
});
