import { planEnd } from './plan';
import { compileSchedule } from './schedule';
import { overlaps } from './spans';
import { datesOf, localDate, MINUTE } from './time';

// What classified entries mean for the schedule.

const withLead = ({ start, end }, leadMin) => ({ start: start - leadMin * MINUTE, end });

const counted = (entries, kind) => entries.filter((entry) => entry.kind === kind && !entry.hidden);

/** The user's own days off and the entries' leave, as `compileSchedule` takes them. */
export function leaveRules(entries, daysOff) {
  const [holidays, vacations] = [counted(entries, 'holiday'), counted(entries, 'vacation')];
  return {
    holidays: holidays.flatMap(({ leave, title }) => leave.daysOff.map((dates) => ({ ...dates, title }))),
    daysOff: [...daysOff, ...vacations.flatMap(({ leave }) => leave.daysOff)],
    timeOff: [...holidays, ...vacations].flatMap(({ leave }) => leave.timeOff),
  };
}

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

/** Those of `namesOnHome` that give a stretch its reason. */
export function namesBehind(stretch, names, leadMin) {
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
  return decides ? names.filter(decides) : [];
}

/** What Home needs to name the entries behind its days, from the day that begins at `today`. */
export function namesOnHome(entries, today) {
  const shown = { start: today, end: planEnd(today) };
  return entries
    .filter((entry) => entry.kind !== 'ignored' && !entry.hidden && overlaps(entry, shown))
    .map(({ key, kind, title, start, end, startDate, endDate, leave }) => ({
      key,
      kind,
      title,
      start,
      end,
      startDate,
      endDate,
      leave,
    }));
}
