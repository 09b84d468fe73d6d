import { chosenRoles, idSetting, ROLES } from '../constants/calendarRoles';
import { NO_SELECTION } from '../constants/initialRecords';
import { byStart, entriesBehind, isAhead, localDate, planEnd, startOfDate, startOfMinute } from '../engine';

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

/** What `entriesBehind` needs to know of the calendars. */
export const calendarCauses = ({ findings, entries, records }) => ({
  findings,
  entries,
  leadMin: records.settings.meetingLeadMin,
});

/** The present reason. A holiday has its title once its calendar has been read. */
export function namedReason({ at, reason }, causes) {
  if (reason.code !== 'holiday') return reason;
  return { ...reason, title: entriesBehind({ start: at, end: at + 1, reason }, causes)?.[0]?.title ?? '' };
}

/** The roles whose calendar was deleted, until the user dismisses the notice or chooses another. */
export const goneRoles = (settings) =>
  ROLES.filter((role) => {
    const name = settings.calendarNames[role];
    return settings[idSetting(role)] === null && name && !name.dismissed;
  });

/** Coarser than the time of the last rebuild, so that lists do not redraw at each one. */
export const currentMinute = ({ moment }) => startOfMinute(moment.at);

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
