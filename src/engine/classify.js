import { calledOffByTitle, doubtsInTitle } from './feedWords';
import { fold, keywordMatcher, wholeTitleMatcher } from './keywords';
import { judgeLeave } from './leave';
import { weekOf } from './schedule';
import { DAY, HOUR, nextMidnight, spanOfDates } from './time';

const CALLED_OFF = ['cancelled', 'declined', 'followed'];

/** Any other entry could count, if only under other keywords or hours, and so can be hidden. */
export const isCalledOff = ({ why }) => CALLED_OFF.includes(why);

const ignored = (why) => ({ kind: 'ignored', why });

const isMidnight = (instant) => nextMidnight(instant - 1) === instant;

// A day on which the clocks go forward has fewer than 24 hours.
const isDayLong = ({ allDay, start, end }) =>
  allDay || end - start >= DAY || (end - start >= 20 * HOUR && isMidnight(start) && isMidnight(end));

// All-day events float with the phone's zone, so their instants follow from their dates.
const instantsOf = (event) => (event.allDay ? spanOfDates(event) : event);

/** Why a holiday or vacation starts hidden, if it does. */
function doubtAbout(event, title, kind) {
  if (kind === 'vacation' && event.sentByPerson) return 'invitation';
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
  const listed = (kind) => keywords.filter((keyword) => keyword.kind === kind);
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
    if (role === 'oncall' && isDayLong(event) && saysOnlyVacation(title))
      return asLeave(event, title, 'vacation');
    if (role === 'oncall') return { kind: 'oncall', why: 'calendar' };

    if (saysOnCall(title)) return { kind: 'oncall', why: 'keyword' };
    if (!saysVacation(title)) return asMeeting(event);
    const vacation = asLeave(event, title, 'vacation');
    return !vacation.leave && event.hasInvitees && !event.free ? asMeeting(event) : vacation;
  };
}

/**
 * Turns a calendar's events into entries. An entry's `kind` is 'oncall', 'vacation', 'holiday', 'meeting' or 'ignored',
 * and `why` is the code of the cause. Entries that no mark can tell apart have the same `key`.
 */
export function classifyEvents({ role, events, keywords, workDays }) {
  const classOf = classifier({ role, keywords, workDays });
  return events.map((event) => {
    const { key: eventKey, occurrence, title, startDate = null, endDate = null } = event;
    const { start, end } = instantsOf(event);
    const foldedTitle = fold(title);
    const { kind, why, leave = null, hidden = false } = classOf(event, foldedTitle);
    const origin = event.invited ? 'invitation' : 'own';
    const times = `${startDate ?? start} ${endDate ?? end}`;
    const key = `${role} ${isCalledOff({ why }) ? 'off' : origin} ${times} ${foldedTitle}`;
    const forMarks = { role, origin, foldedTitle, times, occurrence, eventKey };
    return { key, kind, why, title, start, end, startDate, endDate, leave, hidden, mark: null, ...forMarks };
  });
}
