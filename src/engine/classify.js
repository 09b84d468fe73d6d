import { fold, phraseMatcher } from './keywords';
import { DAY, datesOf, HOUR, nextMidnight, startOfDate } from './time';

const isMidnight = (instant) => nextMidnight(instant - 1) === instant;

// A day on which the clocks go forward has fewer than 24 hours.
const fillsADay = ({ start, end }) =>
  end - start >= DAY || (end - start >= 20 * HOUR && isMidnight(start) && isMidnight(end));

// All-day events float with the phone's zone, so their instants follow from their dates.
const instantsOf = (event) =>
  event.allDay
    ? { start: startOfDate(event.startDate), end: nextMidnight(startOfDate(event.endDate)) }
    : event;

function toEntry(event, kind, mark, hidden) {
  const { start, end } = instantsOf(event);
  const { startDate, endDate } =
    !event.allDay && ['vacation', 'holiday'].includes(kind) ? datesOf(event) : event;
  const { key, title, allDay } = event;
  return { key, kind, title, allDay, start, end, startDate, endDate, mark, hidden };
}

/**
 * Gives each event of the two chosen calendars one kind: 'oncall', 'vacation', 'meeting', 'holiday' or 'ignored'.
 * Putting an entry's `mark` into `hiddenMarks` hides it.
 */
export function classifyEvents({ events, keywords, hiddenMarks, workCalendarId, holidayCalendarId }) {
  const marks = new Set(hiddenMarks.map(({ mark }) => mark));
  const [isOnCall, isVacation] = ['oncall', 'vacation'].map((kind) =>
    phraseMatcher(keywords.filter((keyword) => keyword.kind === kind).map(({ text }) => text)),
  );

  function kindOf(event, title, hidden) {
    if (event.cancelled) return 'ignored';
    if (event.calendarId === holidayCalendarId) return 'holiday';
    if (isOnCall(title)) return 'oncall';
    if (isVacation(title)) return 'vacation';
    return hidden || event.allDay || event.declined || fillsADay(event) ? 'ignored' : 'meeting';
  }

  return events
    .filter(({ calendarId }) => calendarId === workCalendarId || calendarId === holidayCalendarId)
    .map((event) => {
      const title = fold(event.title);
      // By title, a hidden holiday stays hidden next year.
      const mark = event.calendarId === holidayCalendarId ? `holiday ${title}` : event.key;
      const hidden = marks.has(mark);
      return toEntry(event, kindOf(event, title, hidden), mark, hidden);
    });
}
