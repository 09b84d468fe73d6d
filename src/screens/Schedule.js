import { addDays } from 'date-fns/addDays';
import { useMemo } from 'react';
import { EmptyCard, ListHeading } from '../components/ui/Cards';
import { ListPage } from '../components/ui/Page';
import { ScheduleRow } from '../components/ScheduleRow';
import { DayOffSheet, ShiftSheet } from '../components/ScheduleSheets';
import { WorkHoursCard } from '../components/WorkHoursCard';
import { localDate } from '../engine';
import { useActions, useBlocker } from '../hooks/useBlocker';
import { useDescriber } from '../hooks/useDescriber';
import { useSheet } from '../hooks/useSheet';
import { strings } from '../i18n/strings';
import { currentMinute, upcomingDaysOff, upcomingShifts } from '../store/selectors';

const text = strings.schedule;

// A new entry starts as the commonest one: tonight's shift, or tomorrow off.
const newShift = (now) => ({
  start: new Date(now).setHours(18, 0, 0, 0),
  end: addDays(now, 1).setHours(8, 0, 0, 0),
  note: '',
});

function newDayOff(now) {
  const tomorrow = localDate(addDays(now, 1).getTime());
  return { startDate: tomorrow, endDate: tomorrow, label: '' };
}

function sectionOf({ words, data, when, add, onEdit, onRemove }) {
  const addButton = { label: words.add, onPress: add };
  return {
    key: words.heading,
    data,
    header: <ListHeading title={words.heading} add={data.length > 0 && addButton} />,
    empty: <EmptyCard message={words.empty} add={addButton} />,
    renderItem: ({ item }) => (
      <ScheduleRow
        row={item}
        fallbackTitle={words.untitled}
        when={when(item)}
        onEdit={onEdit}
        onRemove={onRemove}
      />
    ),
  };
}

export function Schedule() {
  const shifts = useBlocker((state) => state.records.shifts);
  const daysOff = useBlocker((state) => state.records.daysOff);
  const entries = useBlocker((state) => state.entries);
  const now = useBlocker(currentMinute);
  const { removeShift, removeDayOff } = useActions();
  const describe = useDescriber();
  const { key: shiftKey, ...shiftSheet } = useSheet();
  const { key: dayOffKey, ...dayOffSheet } = useSheet();
  const [openShift, openDayOff] = [shiftSheet.open, dayOffSheet.open];

  const list = useMemo(() => {
    const sections = [
      sectionOf({
        words: text.shifts,
        data: upcomingShifts(shifts, entries, now),
        when: describe.span,
        add: () => openShift(newShift(now)),
        onEdit: openShift,
        onRemove: removeShift,
      }),
      sectionOf({
        words: text.daysOff,
        data: upcomingDaysOff(daysOff, entries, now),
        when: describe.dates,
        add: () => openDayOff(newDayOff(now)),
        onEdit: openDayOff,
        onRemove: removeDayOff,
      }),
    ];
    return <ListPage title={strings.tabs.Schedule} top={<WorkHoursCard />} sections={sections} />;
  }, [shifts, daysOff, entries, now, describe, openShift, openDayOff, removeShift, removeDayOff]);

  return (
    <>
      {list}
      {shiftSheet.item && <ShiftSheet key={`shift ${shiftKey}`} {...shiftSheet} />}
      {dayOffSheet.item && <DayOffSheet key={`day off ${dayOffKey}`} {...dayOffSheet} />}
    </>
  );
}
