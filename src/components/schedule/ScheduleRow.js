import { useDescriber } from '../../hooks/useDescriber';
import { describeWhen } from '../../i18n/describeEntry';
import { strings } from '../../i18n/strings';
import { HideButton } from '../calendars/HideButton';
import { IconAction } from '../ui/Buttons';
import { EntryCard } from '../ui/EntryCard';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { useRemoveWithUndo } from '../ui/Undo';

const text = strings.schedule;
const SOURCE_TONES = { manual: 'blue', calendar: 'green', holiday: 'orange' };
const DELETE_ACTION = [{ name: 'delete', label: strings.common.delete }];

/** What the user entered can be edited and swiped away. What came from a calendar can only be hidden. */
export function ScheduleRow({ row, fallbackTitle, onEdit, onRemove }) {
  const describe = useDescriber();
  const removeWithUndo = useRemoveWithUndo();
  const { source, manual, hidden } = row;
  const title = row.title || fallbackTitle;
  const when = describeWhen(row, describe);
  const name = `${title}, ${when}`;
  const cause = strings.calendars.whys[row.why];
  const badges = [
    { label: text.sources[source], tone: SOURCE_TONES[source] },
    cause && { label: cause, tone: 'grey' },
    hidden && { label: text.hidden, tone: 'grey' },
  ];

  if (!manual) {
    return (
      <EntryCard title={title} when={when} badges={badges} muted={hidden}>
        <HideButton entry={row} title={title} />
      </EntryCard>
    );
  }

  const remove = () => removeWithUndo(() => onRemove(manual.id), name);
  return (
    <SwipeToDelete name={text.delete(name)} onDelete={remove}>
      <EntryCard title={title} when={when} badges={badges}>
        <IconAction
          icon="pencil"
          label={text.edit(name)}
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={remove}
          onPress={() => onEdit(manual, remove)}
        />
      </EntryCard>
    </SwipeToDelete>
  );
}
