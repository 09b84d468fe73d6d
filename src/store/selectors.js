import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';
import { calendarsInUse, chosenRoles, idSetting, ROLES } from '../constants/calendarRoles';
import { NO_SELECTION } from '../constants/initialRecords';
import { byStart, isAhead, localDate, MINUTE, planEnd, startOfDate } from '../engine';

/** Home's headline. It is 'blocked' or 'available' only while Screen Time is known to agree. */
export function statusOf({ records: { settings }, enforcement, moment }) {
  if (!settings.screenTimeAuthorized) return 'notActive';
  if (!settings.onboarded || settings.selectionToken === null) return 'noSelection';
  if (settings.selectionTrouble === 'doubted' || enforcement.state === 'failed') return 'unconfirmed';
  if (enforcement.state === 'pending') return 'checking';
  return moment.blocked ? 'blocked' : 'available';
}

export const followsPlan = (status) => status !== 'notActive' && status !== 'noSelection';

export const hasUsableSelection = ({ records: { settings } }) =>
  settings.selectionToken !== null && settings.selectionTrouble === null;

export const usableCounts = (state) =>
  (hasUsableSelection(state) ? state.records.settings : NO_SELECTION).selectionCounts;

export function onboardingStep(state) {
  const { screenTimeAuthorized, hoursLost } = state.records.settings;
  if (hoursLost) return 'hours';
  if (!screenTimeAuthorized) return 'access';
  return hasUsableSelection(state) ? 'hours' : 'pick';
}

export const hasCalendar = ({ records }) => chosenRoles(records.settings).length > 0;

export const calendarsPaused = (state) =>
  hasCalendar(state) && state.records.settings.calendarAccess !== 'granted';

/** The roles whose calendar could not be read, and has no earlier events to go by. */
export const rolesWithoutEvents = ({ records: { settings, events } }) =>
  calendarsInUse(settings).flatMap(({ role, id }) => (events?.[id] === null ? role : []));

const NO_ENTRIES = [];

/** For a list that says by other means that the entries are still to come. */
export const entriesSoFar = ({ entries }) => entries ?? NO_ENTRIES;

/** The roles whose calendar was deleted, until the user dismisses the notice or chooses another. */
export const goneRoles = (settings) =>
  ROLES.filter((role) => {
    const name = settings.calendarNames[role];
    return settings[idSetting(role)] === null && name && !name.dismissed;
  });

/** Coarser than the time of the last rebuild, so that lists do not redraw at each one. */
export const currentMinute = ({ moment }) => moment.at - (moment.at % MINUTE);

// Rows of the Schedule lists have `key`, `title` and `source`. One that the user entered has `manual`; any other is an entry.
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
    ...daysOff
      .filter(({ endDate }) => endDate >= today)
      .map((dayOff) => ({ ...manualRow(dayOff, dayOff.label), start: startOfDate(dayOff.startDate) })),
    ...entries.filter((entry) => entry.leave && isAhead(entry, now)).map(calendarRow),
  ].sort(byStart);
}

export function previewEntries(entries, now) {
  const horizon = planEnd(now);
  return entries.filter((entry) => entry.start < horizon && isAhead(entry, now));
}

/** How many entries that are not over share this one's title, itself included. */
export const countNamesakes = ({ titleMark }, { entries, moment }) =>
  entries.filter((entry) => entry.titleMark === titleMark && isAhead(entry, moment.at)).length;

/** The mark for this entry alone. A holiday that comes once a year goes by its title, which also covers next year. */
export const ownMark = (entry, state) =>
  entry.kind === 'holiday' && countNamesakes(entry, state) <= 1 ? entry.titleMark : entry.mark;

/** The coming holidays that would block work hours. */
export function holidaysToReview(entries, workDays, now) {
  const isWorkday = (day) => workDays[getISODay(day) - 1].enabled;
  const takesAWorkday = ({ startDate, endDate }) =>
    eachDayOfInterval({ start: startOfDate(startDate), end: startOfDate(endDate) }).some(isWorkday);
  const blocksWork = ({ daysOff, timeOff }) => timeOff.length > 0 || daysOff.some(takesAWorkday);
  return entries.filter(
    (entry) => entry.kind === 'holiday' && isAhead(entry, now) && blocksWork(entry.leave),
  );
}
