import { StyleSheet, View } from 'react-native';
import { Icon, List, Switch, useTheme } from 'react-native-paper';
import { radius, space, textStyles, TOUCH_TARGET } from '../../constants/theme';
import { Tappable } from './Buttons';
import { guardTap } from './tapGuard';

/** Paper's list item, flush with its card and with no limit on its lines. */
const Row = ({ onPress, style, ...props }) => (
  <List.Item
    borderless
    // Without an action, VoiceOver would call it dimmed.
    accessible={Boolean(onPress)}
    titleNumberOfLines={0}
    descriptionNumberOfLines={0}
    descriptionStyle={textStyles.body}
    onPress={guardTap(onPress)}
    style={[styles.item, style]}
    containerStyle={styles.line}
    contentStyle={styles.text}
    {...props}
  />
);

/** A line of a card: icon, title, and the current value under it. With `onPress` it is a button. */
export function ListRow({ icon, title, detail, color = 'onSurface', trailing = 'chevron-right', ...props }) {
  const { colors } = useTheme();
  const draw = (source, role) => source && (() => <Icon source={source} size={24} color={colors[role]} />);
  const asButton = props.onPress && {
    role: 'button',
    'aria-label': [title, detail].filter(Boolean).join(', '),
    right: draw(trailing, 'onSurfaceVariant'),
  };
  return (
    <Row
      title={title}
      titleStyle={[textStyles.value, { color: colors[color] }]}
      description={detail}
      left={draw(icon, color === 'onSurface' ? 'onSurfaceVariant' : color)}
      {...asButton}
      {...props}
    />
  );
}

/** The switch is only the picture: it is too small a target, so the whole row takes the tap. */
export function SwitchRow({ label, value, onChange, hideLabel }) {
  const control = {
    role: 'switch',
    'aria-label': label,
    'aria-checked': value,
    onPress: () => onChange(!value),
  };
  const picture = (
    <View inert aria-hidden style={styles.picture}>
      <Switch value={value} />
    </View>
  );
  return hideLabel ? (
    <Tappable style={styles.loneSwitch} {...control}>
      {picture}
    </Tappable>
  ) : (
    <Row title={label} titleStyle={textStyles.value} right={() => picture} {...control} />
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingRight: 0,
    borderRadius: radius.field,
  },
  line: { alignItems: 'center', gap: space.md, marginVertical: 0 },
  text: { flexBasis: 0, paddingLeft: 0 },
  loneSwitch: { alignItems: 'flex-end', justifyContent: 'center' },
  picture: { pointerEvents: 'none' },
});
