import { useMemo } from 'react';
import { ActionButton } from '../components/ui/Buttons';
import { MissingEventsHint, NoEventsCard } from '../components/calendars/MissingEvents';
import { EntryCard } from '../components/ui/EntryCard';
import { ListPage } from '../components/ui/Page';
import { onlyThisOne } from '../engine';
import { useActions, useBlocker } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { describeTitle, describeWhen } from '../i18n/describeEntry';
import { strings } from '../i18n/strings';
import { hiddenByUser } from '../store/hidingSelectors';
import { currentMinute } from '../store/selectors';

const text = strings.hiddenEvents;

/** `hidden` is a mark on a title, or an entry. */
function HiddenRow({ hidden, when, onUnhide }) {
  const { unhide, named } = strings.hiding;
  const title = describeTitle(hidden);
  return (
    <EntryCard
      title={title}
      when={when}
      badges={[{ label: strings.calendars.roles[hidden.role], tone: 'grey' }]}
    >
      <ActionButton
        tone="outlined"
        label={unhide}
        aria-label={named(unhide, title, when)}
        onPress={onUnhide}
      />
    </EntryCard>
  );
}

/** All that the user hid, however far ahead it is. */
export function HiddenEvents({ navigation }) {
  const records = useBlocker((state) => state.records);
  const entries = useBlocker((state) => state.entries);
  const now = useBlocker(currentMinute);
  const actions = useActions();
  const describe = useDescriber();

  const rows = useMemo(() => {
    const { titles, single } = hiddenByUser(records, entries, now);
    return [
      ...titles.map((mark) => ({
        key: JSON.stringify(mark),
        hidden: mark,
        onUnhide: () => actions.stopHidingTitle(mark),
        when: text.all[mark.origin ?? 'own'],
      })),
      ...single.map((entry) => ({
        key: entry.key,
        hidden: entry,
        onUnhide: () => actions.unhide(onlyThisOne(entry), entry),
        when: describeWhen(entry, describe),
      })),
    ];
  }, [records, entries, now, describe, actions]);

  const hidden = {
    key: 'hidden',
    data: rows,
    header: rows.length > 0 && <MissingEventsHint />,
    empty: <NoEventsCard message={text.none} />,
    renderItem: ({ item }) => <HiddenRow hidden={item.hidden} when={item.when} onUnhide={item.onUnhide} />,
  };
  return <ListPage pushed title={text.title} onBack={navigation.goBack} sections={[hidden]} />;
}
