import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, shadows, space, TOUCH_TARGET } from '../../constants/theme';
import { ActionButton, IconAction } from './Buttons';
import { Hint, Words } from './Words';

export function TitledCard({ title, prominent, style, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, prominent && styles.prominent, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {title && (
        <Words kind="cardTitle" role="heading">
          {title}
        </Words>
      )}
      {children}
    </View>
  );
}

/** The title over a list of cards. `add` is `{ label, onPress }`. */
export const ListHeading = ({ title, add }) => (
  <View style={styles.heading}>
    <Words kind="cardTitle" role="heading" style={styles.title}>
      {title}
    </Words>
    {add && <IconAction icon="plus" {...add} />}
  </View>
);

export const EmptyCard = ({ message, add }) => (
  <TitledCard style={styles.empty}>
    <Hint kind="value" centered>
      {message}
    </Hint>
    {add && <ActionButton icon="plus" {...add} />}
  </TitledCard>
);

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radius.card, padding: space.md, gap: space.sm },
  prominent: { ...shadows.prominent, borderRadius: radius.prominent },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginTop: space.md,
    paddingLeft: space.md,
  },
  title: { flex: 1 },
  empty: { alignItems: 'center', paddingVertical: space.lg, gap: space.md },
});
