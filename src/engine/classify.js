import { calledOffByTitle, doubtsInTitle, LEAVE_OR_DUTY_WORDS, REST_WORDS, WORK_WORDS } from './feedWords';
import { fold, keywordMatcher, wholeTitleMatcher } from './keywords';
import { judgeLeave } from './leave';
import { weekOf } from './schedule';
import { spanOfAllDayShift } from './shiftTimes';
import { byStart } from './spans';
import { datesOf, DAY, HOUR, MINUTE, nextMidnight, spanOfDates } from './time';

const QUARTER_HOUR = 15 * MINUTE;
const CALLED_OFF = ['cancelled', 'declined', 'followed'];

/** Any other entry could count, if only under other keywords or hours, and so can be hidden. */
export const isCalledOff = ({ why }) => CALLED_OFF.includes(why);

const ignored = (why) => ({ kind: 'ignored', why });

const saysOnlyRest = wholeTitleMatcher(REST_WORDS);
const saysOnlyLeaveOrDuty = wholeTitleMatcher(LEAVE_OR_DUTY_WORDS);
const saysWork = keywordMatcher(WORK_WORDS);

const isMidnight = (instant) => nextMidnight(instant - 1) === instant;

// A day on which the clocks go forward has fewer than 24 hours.
const coversWholeDates = ({ start, end }) => end - start >= 20 * HOUR && isMidnight(start) && isMidnight(end);

const isDayLong = (event) => event.allDay || event.end - event.start >= DAY || coversWholeDates(event);

/** A "Holiday" from one day's handover to the next. A day of leave begins at midnight, here or in UTC. */
const isHolidayDuty = ({ allDay, start, end }, title) =>
  saysOnlyLeaveOrDuty(title) && !allDay && end - start <= DAY + HOUR && !isMidnight(start) && start % DAY > 0;

/** Rotas end a day at 23:59 or 23:59:59, and mean midnight. */
function intendedEnd({ start, end }) {
  const quarter = Math.ceil(end / QUARTER_HOUR) * QUARTER_HOUR;
  return end > start && quarter - end <= MINUTE ? quarter : end;
}

// All-day events float with the phone's zone, so their instants follow from their dates.
function instantsOf(event, kind) {
  if (event.allDay) return kind === 'oncall' ? spanOfAllDayShift(event) : spanOfDates(event);
  return kind === 'oncall' && coversWholeDates(event) ? spanOfAllDayShift(datesOf(event)) : event;
}

/** Why a holiday or vacation starts hidden, if it does. */
function doubtAbout(event, title, kind) {
  if (kind === 'vacation' && event.sentByPerson) return 'invitation';
  if (kind === 'vacation' && saysWork(title)) return 'working';
  const isOneDate = event.allDay && event.startDate === event.endDate;
  const applies = (doubt) => (doubt === 'partDay' ? isOneDate : kind === 'holiday');
  return [...doubtsInTitle(title), ...(event.doubts ?? [])].find(applies);
}

function asMeeting(event) {
  if (isDayLong(event)) return ignored('dayLong');
  const isRoutine = event.repeats || (event.invited && event.reply === 'unanswered');
  return { kind: 'meeting', why: isRoutine ? 'routine' : 'single' };
}

/** Gives a function from an event and its folded title to `{ kind, why }`, with `leave` and `hidden` where they apply. */
function classifier({ role, keywords, workDays }) {
  const listed = (kind) => keywords.filter((keyword) => keyword.kind === kind).map(({ text }) => text);
  const [saysOnCall, saysVacation] = [keywordMatcher(listed('oncall')), keywordMatcher(listed('vacation'))];
  const saysOnlyVacation = wholeTitleMatcher(listed('vacation'));
  const week = weekOf(workDays);

  function asLeave(event, title, kind) {
    const leave = judgeLeave(event, week);
    if (leave.daysOff.length + leave.timeOff.length === 0) return ignored('tooShort');
    const doubt = doubtAbout(event, title, kind);
    return {
      kind,
      why: doubt ?? (kind === 'holiday' ? 'calendar' : 'keyword'),
      leave,
      hidden: Boolean(doubt),
    };
  }

  return (event, title) => {
    if (event.cancelled) return ignored('cancelled');
    if (event.reply === 'declined') return ignored('declined');
    const calledOff = calledOffByTitle(title, event.free);
    if (calledOff) return ignored(calledOff);

    if (role === 'holiday') return asLeave(event, title, 'holiday');
    if (role === 'oncall' && isDayLong(event) && saysOnlyVacation(title) && !isHolidayDuty(event, title))
      return asLeave(event, title, 'vacation');
    if (role === 'oncall' && isDayLong(event) && saysOnlyRest(title)) return ignored('restDay');
    if (role === 'oncall') return { kind: 'oncall', why: 'calendar' };

    if (saysOnCall(title)) return { kind: 'oncall', why: 'keyword' };
    if (!saysVacation(title)) return asMeeting(event);
    const vacation = asLeave(event, title, 'vacation');
    return !vacation.leave && event.hasInvitees && !event.free ? asMeeting(event) : vacation;
  };
}

/** Twins have one title, origin and start, but different ends. */
function flagTwins(entries) {
  const groups = new Map();
  for (const entry of entries.filter((other) => !isCalledOff(other))) {
    const name = `${entry.origin} ${entry.startDate ?? entry.start} ${entry.foldedTitle}`;
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(entry);
  }
  for (const group of groups.values()) {
    const areTwins = group.some(({ times }) => times !== group[0].times);
    for (const entry of group) entry.hasTwin = areTwins;
  }
}

/**
 * Turns a calendar's events into entries. An entry's `kind` is 'oncall', 'vacation', 'holiday', 'meeting' or 'ignored',
 * and `why` is the code of the cause. Entries that no mark can tell apart have the same `key`.
 */
export function classifyEvents({ role, events, keywords, workDays }) {
  const classOf = classifier({ role, keywords, workDays });
  const entries = events.map((written) => {
    const event = { ...written, end: intendedEnd(written) };
    const { key: eventKey, occurrence, title, startDate = null, endDate = null } = event;
    const foldedTitle = fold(title);
    const { kind, why, leave = null, hidden = false } = classOf(event, foldedTitle);
    const { start, end } = instantsOf(event, kind);
    const origin = event.invited ? 'invitation' : 'own';
    // Stored marks hold the times as the calendar wrote them.
    const times = `${startDate ?? written.start} ${endDate ?? written.end}`;
    const key = `${role} ${isCalledOff({ why }) ? 'off' : origin} ${times} ${foldedTitle}`;
    const forMarks = { role, origin, foldedTitle, times, hasTwin: false, occurrence, eventKey };
    const unmarked = { hidden, startsHidden: hidden, mark: null };
    return { key, kind, why, title, start, end, startDate, endDate, leave, ...unmarked, ...forMarks };
  });
  flagTwins(entries);
  // The steps after each Hide sort these again, which is quick once they are in order.
  return entries.sort(byStart);
}
