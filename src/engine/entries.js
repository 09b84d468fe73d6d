import { counted, leaveRules } from './classify';
import { flatten, flipsOf } from './flatten';
import { planEnd } from './plan';
import { compileSchedule, withoutShiftsAndMeetings } from './schedule';
import { overlaps } from './spans';
import { datesOf, localDate, MINUTE } from './time';

// What classified entries mean for the schedule.

const withLead = ({ key, start, end }, leadMin) => ({ key, start: start - leadMin * MINUTE, end });

/** The schedule of the user's own rules and the entries that count. */
export const scheduleWith = (entries, { workDays, shifts, daysOff, meetingsOpen, meetingLeadMin }) =>
  compileSchedule({
    workDays,
    shifts: [...shifts, ...counted(entries, 'oncall').filter(({ start, end }) => start < end)],
    meetings: meetingsOpen ? counted(entries, 'meeting').map((entry) => withLead(entry, meetingLeadMin)) : [],
    ...leaveRules(entries, daysOff),
  });

/** Timed leave can take its whole date, and so outlast its own end. */
export const isAhead = ({ end, leave }, now) =>
  end > now || Boolean(leave?.daysOff.some(({ endDate }) => endDate >= localDate(now)));

/** The entries that give a stretch of the plan its reason. */
export function entriesBehind(stretch, entries, leadMin) {
  const { startDate, endDate } = datesOf(stretch);
  const takesItsDate = ({ daysOff }) =>
    daysOff.some((dates) => dates.startDate <= endDate && startDate <= dates.endDate);
  const decides = {
    shift: (entry) => entry.kind === 'oncall' && overlaps(entry, stretch),
    meeting: (entry) => entry.kind === 'meeting' && overlaps(withLead(entry, leadMin), stretch),
    holiday: ({ kind, leave }) => kind === 'holiday' && takesItsDate(leave),
    dayOff: ({ kind, leave }) => kind === 'vacation' && takesItsDate(leave),
    timeOff: ({ leave }) => leave?.timeOff.some((part) => overlaps(part, stretch)),
  }[stretch.reason.code];
  return decides ? entries.filter((entry) => !entry.hidden && decides(entry)) : [];
}

/** Those of the spans, sorted by start, that reach into time which the schedule blocks. */
function reachingIntoBlockedTime(schedule, spans) {
  if (spans.length === 0) return [];
  const lastEnd = spans.reduce((latest, span) => Math.max(latest, span.end), 0);
  const flips = flipsOf(flatten(schedule, spans[0].start, lastEnd + 1));
  let index = 0;
  return spans.filter(({ start, end }) => {
    while (flips[index + 1]?.at <= start) index += 1;
    return flips[index].blocked || flips[index + 1]?.at < end;
  });
}

/**
 * The keys of the entries whose answer to an invitation matters, most urgent first:
 * those that it could move the shield for, then the rest of the preview.
 */
export function keysWorthAsking(entries, schedule, { meetingsOpen, meetingLeadMin }, now) {
  const ahead = entries.filter((entry) => isAhead(entry, now) && entry.why !== 'cancelled');
  const meetings = ahead.filter(({ kind, why }) => kind === 'meeting' || why === 'onLeave');
  const windows = meetingsOpen ? meetings.map((entry) => withLead(entry, meetingLeadMin)) : [];
  const opening = new Set(
    reachingIntoBlockedTime(withoutShiftsAndMeetings(schedule), windows).map(({ key }) => key),
  );
  const movesShield = ({ key, kind, why }) =>
    opening.has(key) || why === 'declined' || (kind !== 'meeting' && kind !== 'ignored');
  const previewEnd = planEnd(now);
  const isOnlyPreviewed = (entry) => entry.start < previewEnd && !movesShield(entry);
  return [...ahead.filter(movesShield), ...ahead.filter(isOnlyPreviewed)].map(({ key }) => key);
}
