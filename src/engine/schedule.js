import { layerOf, overlay, runsOf } from './spans';
import { dayNumber, MINUTES_PER_DAY } from './time';

const WORK_HOURS = { code: 'workHours' };
const DAY_OFF = { code: 'dayOff' };

const openRuns = (spans, code) =>
  runsOf(spans).map(({ start, end }) => ({ start, end, blocked: false, reason: { code, until: end } }));

const closedDates = (daysOff, reasonOf) =>
  layerOf(
    daysOff.map((dayOff) => ({
      start: dayNumber(dayOff.startDate),
      end: dayNumber(dayOff.endDate) + 1,
      blocked: true,
      reason: reasonOf(dayOff),
    })),
  );

function openMinutes({ weekday, startMin, endMin }) {
  const dayStart = (weekday - 1) * MINUTES_PER_DAY;
  return { start: dayStart + startMin, end: dayStart + endMin, blocked: false, reason: WORK_HOURS };
}

/**
 * Turns rules 2 to 6 into three layers: `fixed` instants over local `dates` over minutes of the local `week`.
 * `workDays` run from Monday to Sunday. Shifts and meetings are `{ start, end }`, a meeting's lead included.
 */
export function compileSchedule({ workDays, shifts, meetings, daysOff, holidays }) {
  return {
    fixed: overlay(openRuns(shifts, 'onCall'), openRuns(meetings, 'meeting')),
    dates: overlay(
      closedDates(holidays, ({ title }) => ({ code: 'holiday', title })),
      closedDates(daysOff, () => DAY_OFF),
    ),
    week: workDays.filter((day) => day.enabled).map(openMinutes),
    shifts,
  };
}

/** Lays rule 1 over the others. */
export function withOverride(schedule, override) {
  if (!override) return schedule;
  const { kind, start, until } = override;
  const span = { start, end: until, blocked: kind === 'block', reason: { code: kind } };
  return { ...schedule, fixed: overlay([span], schedule.fixed) };
}
