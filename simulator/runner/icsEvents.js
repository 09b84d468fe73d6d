import { readFileSync } from 'node:fs';
import ical from 'node-ical';
import { datesOf, localDate } from '../../src/engine';

const textOf = (property) => property?.val ?? property;

// The library silently loses events to blank lines and trailing spaces. A space before a fold is part of the text.
const tidyLines = (text) =>
  text
    .replace(/[\r\n](\s*[\r\n])?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .replace(/[ \t]+$/gm, '');

function toEvent({ start, end, isFullDay, summary, event }) {
  const span = { start: start.getTime(), end: end.getTime() };
  const { startDate, endDate } = datesOf(span);
  const original = event.recurrenceid?.getTime();
  return {
    id: event.uid,
    title: textOf(summary),
    status: textOf(event.status)?.toLowerCase(),
    allDay: isFullDay,
    ...(isFullDay ? { start: startDate, end: endDate } : span),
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
