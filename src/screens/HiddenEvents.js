import { useMemo } from 'react';
import { ActionButton } from '../components/ui/Buttons';
import { NoEventsCard } from '../components/calendars/MissingEvents';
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

function HiddenRow({ scope, when }) {
  const { setHidden } = useActions();
  const { unhide, named } = strings.hiding;
  const title = describeTitle(scope);
  return (
    <EntryCard
      title={title}
      when={when}
      badges={[{ label: strings.calendars.roles[scope.role], tone: 'grey' }]}
    >
      <ActionButton
        tone="outlined"
        label={unhide}
        aria-label={named(unhide, title, when)}
        onPress={() => setHidden(scope, false)}
      />
    </EntryCard>
  );
}

/** All that the user hid, however far ahead it is. */
export function HiddenEvents({ navigation }) {
  const records = useBlocker((state) => state.records);
  const entries = useBlocker((state) => state.entries);
  const now = useBlocker(currentMinute);
  const describe = useDescriber();

  const rows = useMemo(() => {
    const { titles, single } = hiddenByUser(records, entries, now);
    return [
      ...titles.map((mark) => ({
        key: JSON.stringify(mark),
        scope: mark,
        when: text.all[mark.origin ?? 'own'],
      })),
      ...single.map((entry) => ({
        key: entry.key,
        scope: onlyThisOne(entry),
        when: describeWhen(entry, describe),
      })),
    ];
  }, [records, entries, now, describe]);

  const hidden = {
    key: 'hidden',
    data: rows,
    empty: <NoEventsCard message={text.none} />,
    renderItem: ({ item }) => <HiddenRow scope={item.scope} when={item.when} />,
  };
  return <ListPage pushed title={text.title} onBack={navigation.goBack} sections={[hidden]} />;
}
