import { create } from 'zustand';
import { allWithTitle, isCalledOff, isOnTitle, onlyThisOne } from '../../engine';
import { useActions, useBlockerStore } from '../../hooks/useBlocker';
import { useDescriber } from '../../hooks/useDescriber';
import { describeScope, describeTitle, describeWhen } from '../../i18n/describeEntry';
import { strings } from '../../i18n/strings';
import { countNamesakes, needsQuestion, ownScope } from '../../store/hidingSelectors';
import { ActionButton } from '../ui/Buttons';
import { ListRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { useUndoable } from '../ui/Undo';

const text = strings.hiding;
const verbFor = (entry) => (entry.hidden ? text.unhide : text.hide);

// The question lives apart from the button, whose row may be gone as soon as it is answered.
const useQuestion = create(() => ({ entry: null, count: 0, visible: false }));
const closeQuestion = () => useQuestion.setState({ visible: false });

/** Gives `toggle(entry, scope)`. An entry that is hidden leaves Home and Schedule, so that comes with Undo. */
function useToggleHidden() {
  const { hide, unhide } = useActions();
  const runUndoable = useUndoable();
  const describe = useDescriber();
  return (entry, scope) => {
    if (entry.hidden) return unhide(scope, entry);
    const effect = isOnTitle(scope) ? text.noneCounts : text.noLongerCounts(describeWhen(entry, describe));
    return runUndoable(() => hide(scope), text.hid(describeTitle(entry)), effect);
  };
}

/** Hides or unhides a calendar entry, and asks first where it has to. */
export function HideButton({ entry, title = describeTitle(entry), saysWorking, ...props }) {
  const store = useBlockerStore();
  const toggle = useToggleHidden();
  const when = describeWhen(entry, useDescriber());
  if (isCalledOff(entry)) return null;

  function askOrToggle() {
    const state = store.getState();
    if (needsQuestion(entry, state))
      useQuestion.setState({ entry, count: countNamesakes(entry, state), visible: true });
    else toggle(entry, ownScope(entry, state));
  }

  const verb = verbFor(entry);
  return (
    <ActionButton
      tone="outlined"
      label={saysWorking ? text.working : verb}
      aria-label={saysWorking ? text.namedWorking(title, when) : text.named(verb, title, when)}
      onPress={askOrToggle}
      {...props}
    />
  );
}

function QuestionSheet({ entry, count, visible }) {
  const toggle = useToggleHidden();
  const when = describeWhen(entry, useDescriber());
  const answer = async (scope) => (await toggle(entry, scope)).ok && closeQuestion();
  return (
    <Sheet
      title={text.question(verbFor(entry), describeTitle(entry))}
      visible={visible}
      onClose={closeQuestion}
    >
      <ListRow
        icon="calendar-outline"
        title={text.thisOne}
        detail={when}
        onPress={() => answer(onlyThisOne(entry))}
      />
      <ListRow
        icon="repeat"
        title={text.all}
        detail={text.allDetail(count, describeScope(entry))}
        onPress={() => answer(allWithTitle(entry))}
      />
    </Sheet>
  );
}

/** The one sheet behind every HideButton. */
export function HideQuestion() {
  const question = useQuestion();
  return question.entry && <QuestionSheet {...question} />;
}
