import { readFileSync } from 'node:fs';
import { addDays } from 'date-fns/addDays';
import ical from 'node-ical';
import { DAY, localDate } from '../../src/engine';

const textOf = (property) => property?.val ?? property;

// The library silently loses events to blank lines and trailing spaces, and refuses an empty rule.
// A space before a fold is part of the text.
const tidyLines = (text) =>
  text
    .replace(/[\r\n](\s*[\r\n])?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .replace(/[ \t]+$/gm, '')
    .replace(/^RRULE:\n/gim, '');

/** The library adds whole days as 24 hours each, which is an hour off when the clocks change. */
function inclusiveDates(start, end) {
  const days = Math.max(1, Math.round((end - start) / DAY));
  return { start: localDate(start.getTime()), end: localDate(addDays(start, days - 1).getTime()) };
}

function toEvent({ start, end, isFullDay, summary, event }) {
  const original = event.recurrenceid?.getTime();
  return {
    id: event.uid,
    title: textOf(summary),
    status: textOf(event.status)?.toLowerCase(),
    notes: textOf(event.description),
    free: event.transparency === 'TRANSPARENT',
    repeats: Boolean(event.rrule),
    allDay: isFullDay,
    ...(isFullDay ? inclusiveDates(start, end) : { start: start.getTime(), end: end.getTime() }),
    originalStart: original && isFullDay ? localDate(original) : original,
  };
}

/** An .ics file as the `events` of a stand-in calendar. */
export function icsEvents(path) {
  const text = tidyLines(new TextDecoder().decode(readFileSync(path)));
  if (!/BEGIN:VCALENDAR/i.test(text)) throw new Error(`${path} is not an iCalendar file`);
  // Parsed at each read, because the library places dates in the zone of the moment.
  const parse = () => Object.values(ical.sync.parseICS(text)).filter(({ type }) => type === 'VEVENT');
  parse();
  return (from, to) =>
    parse()
      .flatMap((event) => ical.expandRecurringEvent(event, { from, to, expandOngoing: true }))
      .map(toEvent);
}
