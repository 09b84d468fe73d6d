import { StyleSheet, View } from 'react-native';
import { Icon, Switch, useTheme } from 'react-native-paper';
import { space } from '../../constants/theme';
import { Tappable } from './Buttons';
import { Hint, Words } from './Words';

/** A line of a card: icon, title, and the current value under it. With `onPress` it is a button. */
export function InfoRow({
  icon,
  title,
  detail,
  color = 'onSurface',
  trailing = 'chevron-right',
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const Container = onPress ? Tappable : View;
  return (
    <Container
      style={styles.row}
      {...(onPress && { onPress, 'aria-label': [title, detail].filter(Boolean).join(', ') })}
      {...props}
    >
      {icon && (
        <Icon source={icon} size={24} color={colors[color === 'onSurface' ? 'onSurfaceVariant' : color]} />
      )}
      <View style={styles.text}>
        <Words kind="value" color={color}>
          {title}
        </Words>
        {detail ? <Hint>{detail}</Hint> : null}
      </View>
      {onPress && trailing && <Icon source={trailing} size={24} color={colors.onSurfaceVariant} />}
    </Container>
  );
}

/** The switch is only the picture: it is too small a target, so the whole row takes the tap. */
export const SwitchRow = ({ label, value, onChange, hideLabel }) => (
  <Tappable
    role="switch"
    aria-label={label}
    aria-checked={value}
    style={styles.switchRow}
    onPress={() => onChange(!value)}
  >
    {!hideLabel && (
      <Words kind="value" style={styles.text}>
        {label}
      </Words>
    )}
    <View inert aria-hidden style={styles.picture}>
      <Switch value={value} />
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.md },
  text: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
