import { addDays } from 'date-fns/addDays';
import { byStart, localDate, MINUTE, PLAN_DAYS, startOfDate } from '../engine';
import { hasWorkApps } from '../services/screenTime/applyPlan';

/** Home's headline. It is 'blocked' or 'available' only while Screen Time is known to agree. */
export function statusOf({ records: { settings }, enforcement, moment }) {
  if (!settings.screenTimeAuthorized) return 'notActive';
  if (!hasWorkApps(settings)) return 'noSelection';
  if (enforcement === 'applying') return 'applying';
  if (enforcement === 'failed') return 'unconfirmed';
  return moment.blocked ? 'blocked' : 'available';
}

export const followsPlan = (status) => status !== 'notActive' && status !== 'noSelection';

export const hasCalendar = ({ records: { settings } }) =>
  (settings.workCalendarId ?? settings.holidayCalendarId) !== null;

export const calendarsPaused = (state) => hasCalendar(state) && !state.records.settings.calendarAuthorized;

/** Coarser than the time of the last rebuild, so that lists do not redraw at each one. */
export const currentMinute = ({ moment }) => moment.at - (moment.at % MINUTE);

// Rows of the Schedule lists have `key`, `title` and `source`, and either `manual` or a calendar entry's `mark`.
const manualRow = (manual, title) => ({ ...manual, key: manual.id, title, source: 'manual', manual });
const calendarRow = (entry) => ({ ...entry, source: entry.kind === 'holiday' ? 'holiday' : 'calendar' });

export const upcomingShifts = (shifts, entries, now) =>
  [
    ...shifts.map((shift) => manualRow(shift, shift.note)),
    ...entries.filter(({ kind }) => kind === 'oncall').map(calendarRow),
  ]
    .filter(({ end }) => end > now)
    .sort(byStart);

export function upcomingDaysOff(daysOff, entries, now) {
  const today = localDate(now);
  return [
    ...daysOff.map((dayOff) => ({
      ...manualRow(dayOff, dayOff.label),
      start: startOfDate(dayOff.startDate),
    })),
    ...entries.filter(({ kind }) => kind === 'vacation' || kind === 'holiday').map(calendarRow),
  ]
    .filter(({ endDate }) => endDate >= today)
    .sort(byStart);
}

export function previewEntries(entries, now) {
  const horizon = addDays(now, PLAN_DAYS).getTime();
  return entries.filter(({ start, end }) => end > now && start < horizon);
}
