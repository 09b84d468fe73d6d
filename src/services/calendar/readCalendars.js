import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { LIMITS } from '../../constants/limits';
import { byStart, datesOf, localDate } from '../../engine';
import { withDeadline } from '../deadline';
import { tidy } from '../planning/validation';

const DAYS_AHEAD = { workCalendarId: 90, holidayCalendarId: 366 };
// Room for a keyword late in a long title, without storing a pasted essay.
const TITLE_LENGTH = 5 * LIMITS.noteLength;

function toEvent({ id, calendarId, title, startDate, endDate, originalStartDate, allDay, status }) {
  const span = { start: Date.parse(startDate), end: Date.parse(endDate) };
  // Occurrences of a series share an id. An all-day start moves with the zone, but its date does not.
  const occurrence = Date.parse(originalStartDate ?? startDate);
  return {
    key: `${id} ${allDay ? localDate(occurrence) : occurrence}`,
    id,
    calendarId,
    title: tidy(title).slice(0, TITLE_LENGTH),
    ...span,
    allDay: Boolean(allDay),
    ...(allDay ? datesOf(span) : { startDate: null, endDate: null }),
    // iOS says "cancelled"; the library's own constant is "canceled".
    cancelled: status === 'cancelled' || status === 'canceled',
    declined: null,
  };
}

async function readEvents(calendars, calendarId, daysAhead, now) {
  // Yesterday too: a block that began then still ends by yesterday's events.
  const from = addDays(startOfDay(now), -1);
  const events = await withDeadline(calendars.getEventsAsync([calendarId], from, addDays(now, daysAhead)));
  // For a calendar deleted since the listing, EventKit answers with every calendar's events.
  return events.filter((event) => event.calendarId === calendarId).map(toEvent);
}

/**
 * Reads the chosen calendars through expo-calendar's interface. Without access the lists are empty.
 * `gone` names the settings whose calendar no longer exists. Any other trouble rejects.
 */
export async function readCalendars(calendars, settings, now) {
  const { status: access } = await withDeadline(calendars.getCalendarPermissionsAsync());
  if (access !== 'granted') return { access, list: [], gone: [], events: [] };

  // Without the type, the library also demands access to reminders.
  const listing = await withDeadline(calendars.getCalendarsAsync('event'));
  const list = listing.map(({ id, title, source }) => ({ id, title, account: source?.name ?? '' }));
  const chosen = Object.keys(DAYS_AHEAD).filter((role) => settings[role] !== null);
  const gone = chosen.filter((role) => !list.some(({ id }) => id === settings[role]));
  const reads = chosen
    .filter((role) => !gone.includes(role))
    .map((role) => readEvents(calendars, settings[role], DAYS_AHEAD[role], now));
  return { access, list, gone, events: (await Promise.all(reads)).flat().sort(byStart) };
}
