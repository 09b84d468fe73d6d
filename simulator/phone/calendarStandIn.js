import { addDays } from 'date-fns/addDays';
import { startOfDate } from '../../src/engine';

const iso = (instant) => new Date(instant).toISOString();

// All-day events float: they run from local midnight to 23:59:59, wherever the phone is.
const instantsOf = ({ allDay, start, end = start }) =>
  allDay
    ? { start: startOfDate(start), end: addDays(startOfDate(end), 1).setHours(0) - 1000 }
    : { start, end };

function toNative(event, index, calendarId) {
  const { start, end } = instantsOf(event);
  const originalStart = event.originalStart ?? event.start;
  return {
    id: event.id ?? `${calendarId}-event-${index}`,
    calendarId,
    ...(event.title == null ? {} : { title: event.title }),
    startDate: iso(start),
    endDate: iso(end),
    originalStartDate: iso(event.allDay ? startOfDate(originalStart) : originalStart),
    allDay: Boolean(event.allDay),
    status: event.status ?? 'confirmed',
  };
}

/**
 * expo-calendar's legacy calls in memory, with the quirks that they have on iOS.
 *
 * `system` is `{ status, calendars }`. A calendar is `{ id, title, account, events }`, where `events` is a list,
 * or a function from a range to a list. An event's `start` and `end` are instants, or inclusive dates if `allDay`.
 */
export function createCalendarStandIn(system, promptForAccess) {
  const attendeeQueries = [];
  const declined = new Set();

  function requireAccess() {
    if (system.status !== 'granted') throw new Error('CALENDAR permission is required');
  }

  function eventsOf({ id, events }, from, to) {
    const [earliest, latest] = [iso(from), iso(to)];
    return (Array.isArray(events) ? events : events(from, to)).flatMap((event, index) => {
      const native = toNative(event, index, id);
      declined[event.declined ? 'add' : 'delete'](`${native.id} ${native.startDate}`);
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
      return system.calendars.map(({ id, title, account }) => ({ id, title, source: { name: account } }));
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
      return [
        { isCurrentUser: false, status: 'declined' },
        { isCurrentUser: true, status: declined.has(`${id} ${instanceStartDate}`) ? 'declined' : 'accepted' },
      ];
    },
  };

  return { calendars, system, attendeeQueries };
}
