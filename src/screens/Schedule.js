import { useCallback, useMemo } from 'react';
import { DayOffSheet, newDayOff } from '../components/schedule/DayOffSheet';
import { ShiftSheet } from '../components/schedule/ShiftSheet';
import { ListPage } from '../components/ui/Page';
import { useScheduleList } from '../components/schedule/useScheduleList';
import { WorkHoursCard } from '../components/schedule/WorkHoursCard';
import { useActions, useBlocker, usePhone } from '../hooks/useBlocker';
import { strings } from '../i18n/strings';
import { currentMinute, upcomingDaysOff, upcomingShifts } from '../store/selectors';

const text = strings.schedule;

export function Schedule() {
  const workDays = useBlocker((state) => state.records.workDays);
  const shifts = useBlocker((state) => state.records.shifts);
  const daysOff = useBlocker((state) => state.records.daysOff);
  const entries = useBlocker((state) => state.entries);
  const now = useBlocker(currentMinute);
  const { removeShift, removeDayOff } = useActions();
  // The store's time moves only when the status does, which is too seldom for a new entry.
  const { clock } = usePhone();

  const shiftList = useScheduleList({
    words: text.shifts,
    rows: useMemo(() => upcomingShifts(shifts, entries, now), [shifts, entries, now]),
    newEntry: useCallback(() => ({ openedAt: clock.now() }), [clock]),
    onRemove: removeShift,
  });
  const dayOffList = useScheduleList({
    words: text.daysOff,
    rows: useMemo(() => upcomingDaysOff(daysOff, entries, now), [daysOff, entries, now]),
    newEntry: useCallback(() => newDayOff(clock.now(), workDays), [clock, workDays]),
    onRemove: removeDayOff,
  });
  const { key: shiftKey, ...shiftSheet } = shiftList.sheet;
  const { key: dayOffKey, ...dayOffSheet } = dayOffList.sheet;

  // Opening a sheet leaves the lists as they are.
  const page = useMemo(() => {
    const sections = [...shiftList.sections, ...dayOffList.sections];
    return <ListPage title={strings.tabs.Schedule} top={<WorkHoursCard />} sections={sections} />;
  }, [shiftList.sections, dayOffList.sections]);

  return (
    <>
      {page}
      {shiftSheet.item && <ShiftSheet key={`shift ${shiftKey}`} {...shiftSheet} />}
      {dayOffSheet.item && <DayOffSheet key={`day off ${dayOffKey}`} {...dayOffSheet} />}
    </>
  );
}
