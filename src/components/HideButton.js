import { create } from 'zustand';
import { useActions, useBlockerStore } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { describeTitle, describeWhen } from '../i18n/describeEntry';
import { strings } from '../i18n/strings';
import { countNamesakes, ownMark } from '../store/selectors';
import { ActionButton } from './ui/Buttons';
import { InfoRow } from './ui/Rows';
import { Sheet } from './ui/Sheet';

const text = strings.hiding;
const verbFor = (entry) => (entry.hidden ? text.unhide : text.hide);

// The question lives apart from the button, whose row may be gone as soon as it is answered.
const useQuestion = create(() => ({ entry: null, count: 0, visible: false }));
const closeQuestion = () => useQuestion.setState({ visible: false });

/** Hides or unhides a calendar entry. Where its title occurs more than once, it asks first. */
export function HideButton({ entry, name = describeTitle(entry) }) {
  const store = useBlockerStore();

  function toggle() {
    const count = countNamesakes(entry, store.getState());
    if (count > 1) useQuestion.setState({ entry, count, visible: true });
    else store.actions.setHidden(ownMark(entry, store.getState()), !entry.hidden);
  }

  const verb = verbFor(entry);
  return <ActionButton tone="outlined" label={verb} aria-label={text.named(verb, name)} onPress={toggle} />;
}

function QuestionSheet({ entry, count, visible }) {
  const { setHidden } = useActions();
  const describe = useDescriber();
  const answer = async (mark) => (await setHidden(mark, !entry.hidden)).ok && closeQuestion();
  return (
    <Sheet
      title={text.question(verbFor(entry), describeTitle(entry))}
      visible={visible}
      onClose={closeQuestion}
    >
      <InfoRow
        icon="calendar-outline"
        title={text.thisOne}
        detail={describeWhen(entry, describe)}
        onPress={() => answer(entry.mark)}
      />
      <InfoRow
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
