import { StyleSheet, View } from 'react-native';
import { Card } from 'react-native-paper';
import { radius, shadows, space, TOUCH_TARGET } from '../../constants/theme';
import { ActionButton, IconAction } from './Buttons';
import { Hint, Words } from './Words';

/** `style` lays out what is inside it. */
export const SectionCard = ({ title, prominent, style, children }) => (
  <Card mode="contained" style={prominent ? styles.prominent : styles.card}>
    <View style={[styles.inside, style]}>
      {title && (
        <Words kind="cardTitle" role="heading">
          {title}
        </Words>
      )}
      {children}
    </View>
  </Card>
);

/** The title over a list of cards. `add` is `{ label, onPress }`. */
export const ListHeading = ({ title, add }) => (
  <View style={styles.heading}>
    <Words kind="cardTitle" role="heading" style={styles.title}>
      {title}
    </Words>
    {add && <IconAction icon="plus" {...add} />}
  </View>
);

/** A line between that title and the cards. */
export const ListHint = ({ children }) => <Hint style={styles.hint}>{children}</Hint>;

export const EmptyCard = ({ message, add }) => (
  <SectionCard style={styles.empty}>
    <Hint kind="value" centered>
      {message}
    </Hint>
    {add && <ActionButton icon="plus" {...add} />}
  </SectionCard>
);

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radius.card },
  inside: { padding: space.md, gap: space.sm },
  prominent: { ...shadows.prominent, borderRadius: radius.prominent },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginTop: space.md,
    paddingLeft: space.md,
  },
  title: { flex: 1 },
  hint: { paddingHorizontal: space.md, marginBottom: space.sm },
  empty: { alignItems: 'center', paddingVertical: space.lg, gap: space.md },
});
