import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, Icon, useTheme } from 'react-native-paper';
import { radius, space, textStyles, TOUCH_TARGET } from '../../constants/theme';
import { ActionButton } from './Buttons';
import { guardTap } from './tapGuard';

// So many of the widest letters fit across a card on the smallest iPhone.
const LETTERS_PER_LINE = 16;

/** Paper's chip cannot wrap, so a label that might not fit gets a button of the same look. */
export function ActionChip({ label, 'aria-label': name, icon, outlined, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  if (label.length * fontScale > LETTERS_PER_LINE) {
    const tone = outlined ? 'outlined' : 'tonal';
    return <ActionButton aria-label={name} style={styles.corners} {...{ label, icon, tone, onPress }} />;
  }

  const color = colors[outlined ? 'primary' : 'onPrimaryContainer'];
  return (
    <Chip
      mode={outlined ? 'outlined' : 'flat'}
      icon={({ size }) => <Icon source={icon} size={size} color={color} />}
      accessibilityLabel={name}
      onPress={guardTap(onPress)}
      style={[styles.corners, { backgroundColor: colors[outlined ? 'surfaceVariant' : 'primaryContainer'] }]}
      textStyle={[styles.label, { color }]}
    >
      {label}
    </Chip>
  );
}

export const ChipRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  corners: { borderRadius: radius.banner },
  label: { ...textStyles.button, marginVertical: (TOUCH_TARGET - textStyles.button.lineHeight) / 2 },
});
