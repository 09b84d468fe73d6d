import { addDays } from 'date-fns/addDays';
import { startOfDate } from '../../src/engine';

const iso = (instant) => new Date(instant).toISOString();

// All-day events float: they run from local midnight to 23:59:59, wherever the phone is.
const instantsOf = ({ allDay, start, end = start }) =>
  allDay
    ? { start: startOfDate(start), end: addDays(startOfDate(end), 1).setHours(0) - 1000 }
    : { start, end };

const ANSWERS = ['accepted', 'pending', 'declined'];
const answerOf = ({ declined, unanswered }) => ANSWERS[declined ? 2 : unanswered ? 1 : 0];

function toNative(event, index, calendar) {
  const { start, end } = instantsOf(event);
  const originalStart = event.originalStart ?? event.start;
  const startDate = iso(start);
  const native = {
    id: (event.id ?? `${calendar.id}-event-${index}`) + (calendar.idSuffix ?? ''),
    calendarId: calendar.id,
    startDate,
    endDate: iso(end),
    originalStartDate: event.originalStart
      ? iso(event.allDay ? startOfDate(originalStart) : originalStart)
      : startDate,
    lastModifiedDate: `2020-01-01T00:00:0${calendar.answersLeaveNoTrace ? 0 : ANSWERS.indexOf(answerOf(event))}.000Z`,
    allDay: Boolean(event.allDay),
    isDetached: Boolean(event.originalStart),
    availability: event.free ? 'free' : 'busy',
    status: event.status ?? 'confirmed',
    notes: event.notes ?? null,
  };
  if (event.title != null) native.title = event.title;
  if (event.repeats) native.recurrenceRule = { frequency: 'weekly', interval: 1 };
  if (event.invited || event.unanswered || event.declined || event.organised) {
    native.organizer = { name: 'The Organiser', isCurrentUser: Boolean(event.organised) };
  }
  return native;
}

/**
 * expo-calendar's legacy calls in memory, with the quirks that they have on iOS.
 *
 * `system` is `{ status, calendars, listsNothing }`. A calendar is `{ id, title, account, readOnly, events }`, where
 * `events` is a list, or a function from a range to a list. Its `idSuffix` gives the events new ids, and with
 * `answersLeaveNoTrace` a new answer does not change an event's date of modification.
 * An event is as in a scenario, but its `start` and `end` are instants unless it is `allDay`.
 */
export function createCalendarStandIn(system, promptForAccess) {
  const attendeeQueries = [];
  const answers = new Map();

  function requireAccess() {
    if (system.status !== 'granted') throw new Error('CALENDAR permission is required');
  }

  function eventsOf(calendar, from, to) {
    const { events } = calendar;
    const [earliest, latest] = [iso(from), iso(to)];
    return (Array.isArray(events) ? events : events(from, to)).flatMap((event, index) => {
      const native = toNative(event, index, calendar);
      if (native.organizer) answers.set(`${native.id} ${native.startDate}`, answerOf(event));
      return native.endDate > earliest && native.startDate < latest ? [native] : [];
    });
  }

  const calendars = {
    getCalendarPermissionsAsync: async () => ({ status: system.status }),

    async requestCalendarPermissionsAsync() {
      if (system.status === 'undetermined') system.status = (await promptForAccess()) ? 'granted' : 'denied';
      return { status: system.status };
    },

    async getCalendarsAsync(type) {
      requireAccess();
      if (type !== 'event') throw new Error('REMINDERS permission is required');
      return (system.listsNothing ? [] : system.calendars).map(({ id, title, account, readOnly }) => ({
        id,
        title,
        source: { name: account },
        allowsModifications: !readOnly,
      }));
    },

    async getEventsAsync(ids, from, to) {
      requireAccess();
      if (ids.length === 0) throw new Error('getEventsAsync needs calendar ids');
      const known = system.calendars.filter(({ id }) => ids.includes(id));
      // EventKit takes a list without one known calendar as "no filter".
      return (known.length > 0 ? known : system.calendars).flatMap((calendar) =>
        eventsOf(calendar, from, to),
      );
    },

    async getAttendeesForEventAsync(id, { instanceStartDate }) {
      requireAccess();
      attendeeQueries.push(id);
      const status = answers.get(`${id} ${instanceStartDate}`);
      const someoneElse = { isCurrentUser: false, status: 'declined' };
      return status ? [someoneElse, { isCurrentUser: true, status }] : [];
    },
  };

  return { calendars, system, attendeeQueries };
}
