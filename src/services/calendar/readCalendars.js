import { addDays } from 'date-fns/addDays';
import { fold, keywordMatcher, startOfDayAt } from '../../engine';
import { withDeadline } from '../deadline';
import { titleOf, toEvent } from './toEvent';

// The calls to expo-calendar. Each rejects if the library does, or takes too long.

const DAYS_AHEAD = 366;
const MEETING_DAYS_AHEAD = 90;

/** 'granted', 'denied' or 'undetermined'. */
export const readAccess = async (calendars) =>
  (await withDeadline(calendars.getCalendarPermissionsAsync())).status;

export async function readListing(calendars) {
  // Without the type, the library also demands access to reminders.
  const listing = await withDeadline(calendars.getCalendarsAsync('event'));
  return listing.map(({ id, title, source, allowsModifications }) => ({
    id,
    title: title ?? '',
    account: source?.name ?? '',
    readOnly: allowsModifications === false,
  }));
}

/** A year of one calendar, less the far events of a work calendar that have no keyword. */
export async function readEvents(calendars, { id, role, readOnly }, keywords, now) {
  // Yesterday too: a block that began then still ends by yesterday's events.
  const from = addDays(startOfDayAt(now), -1);
  const natives = await withDeadline(calendars.getEventsAsync([id], from, addDays(now, DAYS_AHEAD)));

  const meetingsEnd = addDays(now, MEETING_DAYS_AHEAD).toISOString();
  const hasKeyword = keywordMatcher(keywords);
  const counts = (native) =>
    role !== 'work' || native.startDate < meetingsEnd || hasKeyword(fold(titleOf(native)));
  return (
    natives
      // For a calendar deleted since the listing, EventKit answers with every calendar's events.
      .filter((native) => native.calendarId === id && counts(native))
      .map((native) => toEvent(native, { role, readOnly }))
      // EventKit promises no order, and another order must not look like a change.
      .sort((first, second) => first.start - second.start || (first.key < second.key ? -1 : 1))
  );
}

/** The user's answer to an invitation: 'declined', 'pending', or 'accepted' for any other. */
export async function readAnswer(calendars, { id, start }) {
  const occurrence = { instanceStartDate: new Date(start).toISOString() };
  const attendees = await withDeadline(calendars.getAttendeesForEventAsync(id, occurrence));
  const status = attendees.find(({ isCurrentUser }) => isCurrentUser)?.status;
  return status === 'declined' || status === 'pending' ? status : 'accepted';
}
