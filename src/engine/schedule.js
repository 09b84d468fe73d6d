import { clip, hasLength, layerOf, overlay, runsOf, spanAt } from './spans';
import { dayNumber, dayNumberAt, MINUTES_PER_DAY } from './time';

const WORK_HOURS = { code: 'workHours' };
const HOLIDAY = { code: 'holiday' };
const DAY_OFF = { code: 'dayOff' };
const TIME_OFF = { code: 'timeOff' };

const openRuns = (spans, code) =>
  runsOf(spans)
    .filter(hasLength)
    .map(({ start, end }) => ({ start, end, blocked: false, reason: { code, until: end } }));

const closedDates = (daysOff, reason) =>
  layerOf(
    daysOff.map((dayOff) => ({
      start: dayNumber(dayOff.startDate),
      end: dayNumber(dayOff.endDate) + 1,
      blocked: true,
      reason,
    })),
  );

function openMinutes({ weekday, startMin, endMin }) {
  const dayStart = (weekday - 1) * MINUTES_PER_DAY;
  return { start: dayStart + startMin, end: dayStart + endMin, blocked: false, reason: WORK_HOURS };
}

/** Rule 5, as minutes of the local week. `workDays` run from Monday to Sunday. */
export const weekOf = (workDays) => workDays.filter((day) => day.enabled).map(openMinutes);

/** Rule 4, as whole `dates` and instants of `timeOff`. Each span of time off lies within one date. */
export function leaveOf({ holidays, daysOff, timeOff }) {
  const dates = overlay(closedDates(holidays, HOLIDAY), closedDates(daysOff, DAY_OFF));
  const onOtherDates = timeOff.filter(({ start }) => !spanAt(dates, dayNumberAt(start)));
  return { dates, timeOff: runsOf(onOtherDates).map((run) => ({ ...run, blocked: true, reason: TIME_OFF })) };
}

export const isOnLeave = ({ dates, timeOff }, instant) =>
  Boolean(spanAt(dates, dayNumberAt(instant)) ?? spanAt(timeOff, instant));

/**
 * Turns rules 2 to 6 into three layers: `fixed` instants over local `dates` over minutes of the local `week`.
 * Shifts and meetings are `{ start, end }`, a meeting's lead included.
 */
export function compileSchedule({ workDays, shifts, meetings, holidays, daysOff, timeOff = [] }) {
  const leave = leaveOf({ holidays, daysOff, timeOff });
  return {
    fixed: overlay(openRuns(shifts, 'shift'), overlay(openRuns(meetings, 'meeting'), leave.timeOff)),
    dates: leave.dates,
    week: weekOf(workDays),
    timeOff: leave.timeOff,
    shiftStarts: shifts.filter(hasLength).map(({ start }) => start),
  };
}

const wholeDays = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startMin: 0, endMin: MINUTES_PER_DAY }));

export const ALWAYS_AVAILABLE = { fixed: [], dates: [], week: wholeDays.map(openMinutes) };

/** Rules 4 to 6 alone. */
export const withoutShiftsAndMeetings = (schedule) => ({ ...schedule, fixed: schedule.timeOff });

export const touchesShift = ({ fixed }, { start, end }) =>
  clip(fixed, start, end).some(({ reason }) => reason.code === 'shift');

export const spanOfOverride = ({ kind, start, until }) => ({
  start,
  end: until,
  blocked: kind === 'block',
  reason: { code: kind },
});

/** Lays rule 1 over the others. */
export const withOverride = (schedule, override) =>
  override ? { ...schedule, fixed: overlay([spanOfOverride(override)], schedule.fixed) } : schedule;
