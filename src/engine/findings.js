import { compileSchedule, isOnLeave, leaveOf } from './schedule';
import { spanOfAllDayShift } from './shiftTimes';
import { byStart, runsOf } from './spans';
import { dayNumber, MINUTE, spanOfDates } from './time';

// A finding is a span that a calendar adds to the plan. It is stored, and so has no title.
// Its `code` is the reason that it gives. It has `start` and `end`, or `startDate` and `endDate` if it
// follows the phone's zone. A meeting is `routine` if leave overrules it.

const CODES_WITH_DATES = ['shift', 'holiday', 'dayOff'];
const CODES_WITH_INSTANTS = ['shift', 'meeting', 'timeOff'];

export const isFinding = (value) =>
  value?.startDate
    ? CODES_WITH_DATES.includes(value.code) && dayNumber(value.startDate) <= dayNumber(value.endDate)
    : CODES_WITH_INSTANTS.includes(value?.code) &&
      Number.isInteger(value.start) &&
      Number.isInteger(value.end);

export function findingsOfEntry({ kind, why, hidden, leave, start, end, startDate, endDate }) {
  if (hidden || kind === 'ignored') return [];
  if (kind === 'meeting') return [{ code: 'meeting', start, end, routine: why === 'routine' }];
  if (kind === 'oncall') return [{ code: 'shift', ...(startDate ? { startDate, endDate } : { start, end }) }];
  return [
    ...leave.daysOff.map((dates) => ({ code: kind === 'holiday' ? 'holiday' : 'dayOff', ...dates })),
    ...leave.timeOff.map((part) => ({ code: 'timeOff', ...part })),
  ];
}

const byStartAndKey = (first, second) => byStart(first, second) || (first.key < second.key ? -1 : 1);

/** One calendar's findings. Meetings are left out while they open nothing, and single ones are joined into runs. */
export function findingsOf({ entries, meetingsOpen }) {
  const counted = entries.filter(({ kind, hidden }) => !hidden && (meetingsOpen || kind !== 'meeting'));
  const singleMeetings = counted.filter(({ why }) => why === 'single');
  // EventKit promises no order, and another order must not look like a change.
  const others = counted.filter(({ why }) => why !== 'single').sort(byStartAndKey);
  return [
    ...others.flatMap(findingsOfEntry),
    ...runsOf(singleMeetings).map(({ start, end }) => ({ code: 'meeting', start, end })),
  ];
}

/** A finding as instants in the phone's zone, with a meeting's lead time. */
export function spanOfFinding(finding, leadMin) {
  const { code, start, end, startDate } = finding;
  if (startDate) return code === 'shift' ? spanOfAllDayShift(finding) : spanOfDates(finding);
  return { start: code === 'meeting' ? start - leadMin * MINUTE : start, end };
}

const withCode = (findings, code) => findings.filter((finding) => finding.code === code);

const leaveRules = (findings, daysOff) => ({
  holidays: withCode(findings, 'holiday'),
  daysOff: [...daysOff, ...withCode(findings, 'dayOff')],
  timeOff: withCode(findings, 'timeOff'),
});

/** Gives a test for whether a span starts on the calendars' leave, or on one of the user's days off. */
export function leaveMatcher(findings, daysOff) {
  const leave = leaveOf(leaveRules(findings, daysOff));
  return ({ start }) => isOnLeave(leave, start);
}

/** The schedule of the user's own rules and the findings of all calendars. */
export function scheduleWith({ findings, workDays, shifts, daysOff, meetingsOpen, meetingLeadMin }) {
  const spansOf = (list) => list.map((finding) => spanOfFinding(finding, meetingLeadMin));
  const startsOnLeave = leaveMatcher(findings, daysOff);
  const opensWorkApps = (meeting) => meetingsOpen && !(meeting.routine && startsOnLeave(meeting));
  return compileSchedule({
    workDays,
    shifts: [...shifts, ...spansOf(withCode(findings, 'shift'))],
    meetings: spansOf(withCode(findings, 'meeting').filter(opensWorkApps)),
    ...leaveRules(findings, daysOff),
  });
}
