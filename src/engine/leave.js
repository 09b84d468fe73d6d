import { stretchesOf } from './flatten';
import { clip, isOpen } from './spans';
import { datesOf, HOUR, nextMidnight, startOfDayAt } from './time';

const SHARE_FOR_A_DAY_OFF = 3 / 4;
const SHORTEST_TIME_OFF = 3 * HOUR;

const lengthOf = (spans) => spans.reduce((sum, { start, end }) => sum + end - start, 0);

/** What an event makes of the date that holds `instant`: 'dayOff', 'timeOff' or null, and the part that it covers. */
function judgeDate(event, instant, week) {
  const date = { start: startOfDayAt(instant), end: nextMidnight(instant) };
  const part = { start: Math.max(event.start, date.start), end: Math.min(event.end, date.end) };
  const hours = stretchesOf({ fixed: [], dates: [], week }, date.start, date.end).filter(isOpen);
  const covered = lengthOf(clip(hours, part.start, part.end));
  const isWholeDate = part.start === date.start && part.end === date.end;

  if (isWholeDate || (covered > 0 && covered >= SHARE_FOR_A_DAY_OFF * lengthOf(hours))) {
    return { verdict: 'dayOff', part };
  }
  return { verdict: covered >= SHORTEST_TIME_OFF ? 'timeOff' : null, part };
}

/**
 * What a vacation or holiday blocks: `daysOff` as dates, and `timeOff` as instants.
 * A timed one is judged date by date against the work hours in `week`.
 */
export function judgeLeave(event, week) {
  if (event.allDay) return { daysOff: [{ startDate: event.startDate, endDate: event.endDate }], timeOff: [] };
  if (event.end <= event.start) return { daysOff: [], timeOff: [] };

  // Every date between the first and the last is covered whole.
  const first = judgeDate(event, event.start, week);
  const last = first.part.end === event.end ? first : judgeDate(event, event.end - 1, week);
  const start = first.verdict === 'dayOff' ? first.part.start : first.part.end;
  const end = last.verdict === 'dayOff' ? last.part.end : last.part.start;
  return {
    daysOff: start < end ? [datesOf({ start, end })] : [],
    timeOff: [...new Set([first, last])]
      .filter(({ verdict }) => verdict === 'timeOff')
      .map(({ part }) => part),
  };
}
