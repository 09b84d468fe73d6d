import { addDays } from 'date-fns/addDays';
import { fold, keywordMatcher, startOfDayAt } from '../../engine';
import { makesSense, originalStartOf, titleOf, toEvent } from './toEvent';

const DAYS_AHEAD = 366;
const MEETING_DAYS_AHEAD = 90;

/** The phone's calendars, each `{ id, title, account, readOnly, nameIsShared }`. */
export async function readListing({ calendars }) {
  // Without the type, the library also demands access to reminders.
  const natives = await calendars.getCalendarsAsync('event');
  if (natives.length === 0) throw new Error('iOS lists no calendar for the moment');
  return natives.map(({ id, title, source, allowsModifications }) => ({
    id,
    title: title ?? '',
    account: source?.name ?? '',
    readOnly: allowsModifications === false,
    nameIsShared: natives.some(
      (other) => other.id !== id && other.title === title && other.source?.name === source?.name,
    ),
  }));
}

/** A year of one calendar with the user's replies, less the far events of a work calendar that have no keyword. */
export async function readEvents({ calendars, calendarExtras, clock }, { id, role, readOnly }, keywords) {
  const now = clock.now();
  // Yesterday too, since its all-day duty lasts until this morning.
  const range = [addDays(startOfDayAt(now), -1), addDays(now, DAYS_AHEAD)];
  const natives = await calendars.getEventsAsync([id], ...range);
  // This comes second because it rejects for a calendar that has gone, where the library answers with no events, or all.
  const replies = await calendarExtras.getReplies(id, ...range);
  const replyTo = new Map(replies.map((given) => [`${given.id} ${given.originalStart}`, given.reply]));

  const meetingsEnd = addDays(now, MEETING_DAYS_AHEAD).toISOString();
  const hasKeyword = keywordMatcher(keywords.map(({ text }) => text));
  const counts = (native) =>
    role !== 'work' || native.startDate < meetingsEnd || hasKeyword(fold(titleOf(native)));
  return natives
    .filter((native) => native.calendarId === id && counts(native) && makesSense(native))
    .map((native) => toEvent(native, replyTo.get(`${native.id} ${originalStartOf(native)}`), readOnly));
}
