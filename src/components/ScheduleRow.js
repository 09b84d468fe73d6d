import { useActions } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { strings } from '../i18n/strings';
import { IconAction } from './ui/Buttons';
import { EntryCard } from './ui/EntryCard';
import { SwipeToDelete } from './ui/SwipeToDelete';
import { useRemoveWithUndo } from './ui/Undo';

const text = strings.schedule;
const SOURCE_TONES = { manual: 'blue', calendar: 'green', holiday: 'orange' };
const DELETE_ACTION = [{ name: 'delete', label: strings.common.delete }];

/** What the user entered can be edited and swiped away. What came from a calendar can only be hidden. */
export function ScheduleRow({ row, fallbackTitle, onEdit, onRemove }) {
  const { setHidden } = useActions();
  const describe = useDescriber();
  const removeWithUndo = useRemoveWithUndo();
  const { source, manual, mark, hidden } = row;
  const title = row.title || fallbackTitle;
  const when = row.startDate ? describe.dates(row) : describe.span(row);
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
