import { create } from 'zustand';
import { useActions, useBlockerStore } from '../../hooks/useBlocker';
import { useDescriber } from '../../hooks/useDescriber';
import { describeTitle, describeWhen } from '../../i18n/describeEntry';
import { strings } from '../../i18n/strings';
import { countNamesakes, ownMark } from '../../store/selectors';
import { ActionButton } from '../ui/Buttons';
import { ListRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { useUndoable } from '../ui/Undo';

const text = strings.hiding;
const verbFor = (entry) => (entry.hidden ? text.unhide : text.hide);

// The question lives apart from the button, whose row may be gone as soon as it is answered.
const useQuestion = create(() => ({ entry: null, count: 0, visible: false }));
const closeQuestion = () => useQuestion.setState({ visible: false });

/** Gives `toggle(entry, mark)`. An entry that is hidden leaves Home and Schedule, so that comes with Undo. */
function useToggleHidden() {
  const { setHidden } = useActions();
  const runUndoable = useUndoable();
  return (entry, mark) =>
    entry.hidden
      ? setHidden(mark, false)
      : runUndoable(() => setHidden(mark, true), text.hid(describeTitle(entry)));
}

/** Hides or unhides a calendar entry, of which `shown` may be only the name. Where its title recurs, it asks first. */
export function HideButton({ entry: shown, name = describeTitle(shown) }) {
  const store = useBlockerStore();
  const toggle = useToggleHidden();

  async function askOrToggle() {
    await store.actions.loadEntries();
    const entry = store.getState().entries?.find(({ key }) => key === shown.key);
    if (!entry) return;
    const count = countNamesakes(entry, store.getState());
    if (count > 1) useQuestion.setState({ entry, count, visible: true });
    else toggle(entry, ownMark(entry, store.getState()));
  }

  const verb = verbFor(shown);
  return (
    <ActionButton tone="outlined" label={verb} aria-label={text.named(verb, name)} onPress={askOrToggle} />
  );
}

function QuestionSheet({ entry, count, visible }) {
  const toggle = useToggleHidden();
  const describe = useDescriber();
  const answer = async (mark) => (await toggle(entry, mark)).ok && closeQuestion();
  return (
    <Sheet
      title={text.question(verbFor(entry), describeTitle(entry))}
      visible={visible}
      onClose={closeQuestion}
    >
      <ListRow
        icon="calendar-outline"
        title={text.thisOne}
        detail={describeWhen(entry, describe)}
        onPress={() => answer(entry.mark)}
      />
      <ListRow
        icon="repeat"
        title={text.all}
        detail={text.allDetail(count)}
        onPress={() => answer(entry.titleMark)}
      />
    </Sheet>
  );
}

/** The one sheet behind every HideButton. */
export function HideQuestion() {
  const question = useQuestion();
  return question.entry && <QuestionSheet {...question} />;
}
