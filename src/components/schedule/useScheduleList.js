import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { strings } from '../../i18n/strings';
import { MissingEventsHint, NoEventsCard } from '../calendars/MissingEvents';
import { ScheduleRow } from './ScheduleRow';
import { ActionButton } from '../ui/Buttons';
import { ListHeading, ListHint } from '../ui/Cards';

const text = strings.schedule;
const FIRST_FEW = 3;

function Fold({ open, setOpen, labels: [closedLabel, openLabel], of }) {
  const label = open ? openLabel : closedLabel;
  return (
    <ActionButton
      tone="plain"
      icon={open ? 'chevron-up' : 'chevron-down'}
      label={label}
      aria-label={`${label}, ${of}`}
      style={styles.fold}
      onPress={() => setOpen(!open)}
    />
  );
}

/**
 * One list of Schedule, as `sections` for a ListPage and the `sheet` that edits it. It shows the next few rows,
 * and keeps the rest and the hidden ones folded away.
 */
export function useScheduleList({ words, rows, newEntry, onRemove }) {
  const sheet = useSheet();
  const [showsAll, setShowsAll] = useState(false);
  const [showsHidden, setShowsHidden] = useState(false);
  // What was just saved shows too, however far ahead it is.
  const [savedStart, onSaved] = useState(null);
  const { open } = sheet;

  const sections = useMemo(() => {
    const counted = rows.filter((row) => !row.hidden);
    const hidden = rows.filter((row) => row.hidden);
    const few = counted.filter((row, index) => index < FIRST_FEW || (row.manual && row.start === savedStart));
    const add = { label: words.add, onPress: () => open({ entry: newEntry(), onSaved }) };
    const edit = (entry, remove) => open({ entry, remove, onSaved });
    const renderItem = ({ item }) => (
      <ScheduleRow row={item} fallbackTitle={words.untitled} onEdit={edit} onRemove={onRemove} />
    );
    const main = {
      key: words.heading,
      data: showsAll ? counted : few,
      renderItem,
      header: (
        <>
          <ListHeading title={words.heading} add={counted.length > 0 && add} />
          {words.explanation && <ListHint>{words.explanation}</ListHint>}
          {counted.length > 0 && <MissingEventsHint />}
        </>
      ),
      empty: <NoEventsCard message={words.empty} add={add} />,
      footer: few.length < counted.length && (
        <Fold
          open={showsAll}
          setOpen={setShowsAll}
          labels={[text.showAll(counted.length), text.showFewer]}
          of={words.heading}
        />
      ),
    };
    const folded = {
      key: `${words.heading}, hidden`,
      data: showsHidden ? hidden : [],
      renderItem,
      header: (
        <Fold
          open={showsHidden}
          setOpen={setShowsHidden}
          labels={[text.showHidden(hidden.length), text.foldHidden]}
          of={words.heading}
        />
      ),
    };
    return hidden.length > 0 ? [main, folded] : [main];
  }, [words, rows, newEntry, onRemove, open, showsAll, showsHidden, savedStart]);

  return { sections, sheet };
}

const styles = StyleSheet.create({ fold: { marginBottom: space.xs } });
