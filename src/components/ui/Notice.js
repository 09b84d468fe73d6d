import { StyleSheet, View } from 'react-native';
import { Card, Icon, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { ActionButton } from './Buttons';
import { Words } from './Words';

const TONES = {
  error: { icon: 'alert', fill: 'errorContainer', text: 'onErrorContainer' },
  warning: { icon: 'alert', fill: 'tertiaryContainer', text: 'onTertiaryContainer' },
  info: { icon: 'information', fill: 'primaryContainer', text: 'onPrimaryContainer' },
};

/** A banner. An action is `{ label, onPress }`. Paper's Banner has one text colour, and buttons that cannot wrap. */
export function Notice({ tone, message, action, otherAction }) {
  const { colors } = useTheme();
  const { icon, fill, text } = TONES[tone];
  return (
    <Card mode="contained" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View role="alert" style={styles.inside}>
        <View style={styles.line}>
          <Icon source={icon} size={20} color={colors[text]} />
          <Words color={text} style={styles.message}>
            {message}
          </Words>
        </View>
        {action && <ActionButton tone="outlined" color={text} {...action} />}
        {otherAction && <ActionButton tone="plain" color={text} {...otherAction} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.banner },
  inside: { padding: space.md, gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
