import { StyleSheet } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { radius, space } from '../constants/theme';
import { useActions } from '../hooks/useBlocker';
import { strings } from '../i18n/strings';
import { ActionButton, IconAction } from './ui/Buttons';
import { EntryCard } from './ui/EntryCard';

const text = strings.schedule;
const SOURCE_TONES = { manual: 'blue', calendar: 'green', holiday: 'orange' };
const DELETE_ACTION = [{ name: 'delete', label: strings.common.delete }];

/** What the user entered can be edited and swiped away. What came from a calendar can only be hidden. */
export function ScheduleRow({ row, fallbackTitle, when, onEdit, onRemove }) {
  const { setHidden } = useActions();
  const { source, manual, mark, hidden } = row;
  const title = row.title || fallbackTitle;
  const name = `${title}, ${when}`;
  const badges = [
    { label: text.sources[source], tone: SOURCE_TONES[source] },
    hidden && { label: text.hidden, tone: 'grey' },
  ];

  if (!manual) {
    return (
      <EntryCard title={title} when={when} badges={badges} muted={hidden}>
        <IconAction
          icon={hidden ? 'eye-off' : 'eye'}
          label={(hidden ? text.unhide : text.hide)(name)}
          onPress={() => setHidden(mark, !hidden)}
        />
      </EntryCard>
    );
  }

  const remove = () => onRemove(manual.id);
  const deleteButton = () => (
    <ActionButton
      tone="danger"
      label={strings.common.delete}
      aria-label={text.delete(name)}
      style={styles.delete}
      onPress={remove}
    />
  );
  return (
    // With native animations, React Native misplaces a tap on the button until the spring has come to rest.
    <Swipeable
      renderRightActions={deleteButton}
      overshootRight={false}
      useNativeAnimations={false}
      containerStyle={styles.swipe}
    >
      <EntryCard title={title} when={when} badges={badges}>
        <IconAction
          icon="pencil"
          label={text.edit(name)}
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={remove}
          onPress={() => onEdit(manual)}
        />
      </EntryCard>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // Or the card's shadow is cut off.
  swipe: { overflow: 'visible' },
  delete: { borderRadius: radius.prominent, margin: 1, marginLeft: space.sm, marginBottom: space.sm + 1 },
});
