import { fold, keywordMatcher } from './keywords';
import { judgeLeave } from './leave';
import { markReader, occurrenceMarkOf, titleMarkOf } from './marks';
import { isOnLeave, leaveOf, weekOf } from './schedule';
import { byStart } from './spans';
import { DAY, HOUR, nextMidnight, startOfDate } from './time';

const STARTS_HIDDEN = ['someoneElses', 'observance'];

const ignored = (why) => ({ kind: 'ignored', why });

const isMidnight = (instant) => nextMidnight(instant - 1) === instant;

// A day on which the clocks go forward has fewer than 24 hours.
const fillsADay = ({ start, end }) =>
  end - start >= DAY || (end - start >= 20 * HOUR && isMidnight(start) && isMidnight(end));

// All-day events float with the phone's zone, so their instants follow from their dates.
const instantsOf = (event) =>
  event.allDay
    ? { start: startOfDate(event.startDate), end: nextMidnight(startOfDate(event.endDate)) }
    : event;

/** Gives a function from an event, its role and its folded title to `{ kind, why }`. */
function classifier({ keywords, workDays }) {
  const [isOnCall, isVacation] = ['oncall', 'vacation'].map((kind) =>
    keywordMatcher(keywords.filter((keyword) => keyword.kind === kind)),
  );
  const week = weekOf(workDays);

  function asLeave(event, kind, why) {
    const leave = judgeLeave(event, week);
    return leave.daysOff.length + leave.timeOff.length > 0 ? { kind, why, leave } : ignored('tooShort');
  }

  return (event, role, title) => {
    if (event.cancelled) return ignored('cancelled');
    if (event.reply === 'declined') return ignored('declined');
    if (role === 'oncall') return { kind: 'oncall', why: 'calendar' };
    if (role === 'holiday') return asLeave(event, 'holiday', event.observance ? 'observance' : 'calendar');
    if (isOnCall(title)) return { kind: 'oncall', why: 'keyword' };
    if (isVacation(title)) return asLeave(event, 'vacation', event.someoneElses ? 'someoneElses' : 'keyword');
    if (event.allDay || fillsADay(event)) return ignored('dayLong');
    const isRoutine = event.repeats || (event.invited && event.reply === 'unanswered');
    return { kind: 'meeting', why: isRoutine ? 'routine' : 'single' };
  };
}

export const counted = (entries, kind) => entries.filter((entry) => entry.kind === kind && !entry.hidden);

/** The user's own days off and the entries' leave, as `compileSchedule` takes them. */
export function leaveRules(entries, daysOff) {
  const [holidays, vacations] = [counted(entries, 'holiday'), counted(entries, 'vacation')];
  return {
    holidays: holidays.flatMap(({ leave, title }) => leave.daysOff.map((dates) => ({ ...dates, title }))),
    daysOff: [...daysOff, ...vacations.flatMap(({ leave }) => leave.daysOff)],
    timeOff: [...holidays, ...vacations].flatMap(({ leave }) => leave.timeOff),
  };
}

/**
 * Turns a calendar's events into entries. An entry's `kind` is 'oncall', 'vacation', 'holiday',
 * 'meeting' or 'ignored', and `why` is the code of the cause.
 */
export function classifyEvents({ role, events, keywords, workDays }) {
  const classOf = classifier({ keywords, workDays });

  function toEntry(event) {
    const { key, title, allDay = false, startDate = null, endDate = null } = event;
    const { start, end } = instantsOf(event);
    const folded = fold(title);
    const { kind, why, leave = null } = classOf(event, role, folded);
    const titleMark = titleMarkOf(role, folded);
    const mark = occurrenceMarkOf(titleMark, event.occurrence);
    const hidden = STARTS_HIDDEN.includes(why);
    return { key, kind, why, title, allDay, start, end, startDate, endDate, leave, mark, titleMark, hidden };
  }

  return events.map(toEntry);
}

/**
 * Classified entries, sorted by start, under the user's own word: their hide marks, and the leave that then remains with their
 * days off, on which a routine meeting is ignored.
 */
export function adjustEntries(classified, { marks, daysOff }) {
  const userHid = markReader(marks);
  const entries = [...classified].sort(byStart).map((entry) => {
    const hidden = userHid(entry) ?? entry.hidden;
    return hidden === entry.hidden ? entry : { ...entry, hidden };
  });
  const leave = leaveOf(leaveRules(entries, daysOff));
  return entries.map((entry) =>
    entry.why === 'routine' && isOnLeave(leave, entry.start) ? { ...entry, ...ignored('onLeave') } : entry,
  );
}
