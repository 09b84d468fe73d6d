import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { space } from '../../constants/theme';
import { Hint, Words } from './Words';

/** The large icon, title and sentence with which a full-screen message begins. */
export function Emblem({ icon, color, title, message }) {
  const { colors } = useTheme();
  return (
    <View style={styles.emblem}>
      <Icon source={icon} size={56} color={colors[color]} />
      <Words kind="screenTitle" role="heading" centered>
        {title}
      </Words>
      <Hint kind="value" centered>
        {message}
      </Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
