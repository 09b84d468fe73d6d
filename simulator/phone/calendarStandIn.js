import { addDays } from 'date-fns/addDays';
import { startOfDate } from '../../src/engine';

// The library's Swift writes a five-digit year with no sign.
const iso = (instant) => new Date(instant).toISOString().replace(/^\+0/, '');

// All-day events float: they run from local midnight to 23:59:59, wherever the phone is.
function instantsOf({ allDay, start, end, originalStart = start }) {
  if (!allDay) return { start, end, originalStart };
  return {
    start: startOfDate(start),
    end: addDays(startOfDate(end ?? start), 1).setHours(0) - 1000,
    originalStart: startOfDate(originalStart),
  };
}

/** The events of a calendar that touch a range, with their ids and instants. One without an end touches any. */
function search({ id, idSuffix = '', events }, from, to) {
  const [earliest, latest] = [Number(from), Number(to)];
  return (Array.isArray(events) ? events : events(from, to))
    .map((event, index) => ({
      event,
      id: (event.id ?? `${id}-event-${index}`) + idSuffix,
      ...instantsOf(event),
    }))
    .filter(({ start, end = Infinity }) => end > earliest && start < latest);
}

function toNative({ event, id, start, end, originalStart }, calendarId) {
  const startDate = iso(start);
  const native = {
    id,
    calendarId,
    startDate,
    originalStartDate: originalStart === start ? startDate : iso(originalStart),
    allDay: Boolean(event.allDay),
    isDetached: Boolean(event.originalStart),
    availability: event.free ? 'free' : 'busy',
    status: event.status ?? 'confirmed',
    notes: event.notes ?? null,
  };
  if (end !== undefined) native.endDate = iso(end);
  if (event.title != null) native.title = event.title;
  if (event.repeats) native.recurrenceRule = { frequency: 'weekly', interval: 1 };
  if (event.invited || event.unanswered || event.declined || event.organised) {
    native.organizer = { name: 'The Organiser', isCurrentUser: Boolean(event.organised) };
  }
  return native;
}

/**
 * expo-calendar's legacy calls in memory, with the quirks that they have on iOS, and our own `calendarExtras`.
 *
 * `system` is `{ status, calendars, listsNothing }`. A calendar is `{ id, title, account, readOnly, events }`, where
 * `events` is a list, or a function from a range to a list. Its `idSuffix` gives the events new ids.
 * An event is as in a scenario, but its `start` and `end` are instants unless it is `allDay`.
 */
export function createCalendarStandIn(system, promptForAccess) {
  const listeners = new Set();
  const listed = () => (system.status !== 'granted' || system.listsNothing ? [] : system.calendars);

  function requireAccess() {
    if (system.status !== 'granted') throw new Error('CALENDAR permission is required');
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
      return listed().map(({ id, title, account, readOnly }) => ({
        id,
        title,
        source: { name: account },
        allowsModifications: !readOnly,
      }));
    },

    async getEventsAsync(ids, from, to) {
      requireAccess();
      if (ids.length === 0) throw new Error('getEventsAsync needs calendar ids');
      const known = listed().filter(({ id }) => ids.includes(id));
      // EventKit takes a list without one known calendar as "no filter".
      return (known.length > 0 ? known : listed()).flatMap((calendar) =>
        search(calendar, from, to).map((found) => toNative(found, calendar.id)),
      );
    },
  };

  const calendarExtras = {
    async getReplies(calendarId, from, to) {
      const calendar = listed().find(({ id }) => id === calendarId);
      if (!calendar) throw new Error('CalendarNotListed');
      return search(calendar, from, to)
        .filter(({ event }) => event.declined || event.unanswered)
        .map(({ event, id, originalStart }) => ({
          id,
          originalStart,
          reply: event.declined ? 'declined' : 'unanswered',
        }));
    },

    fetchAccounts: async () => requireAccess(),

    onCalendarChange(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    calendars,
    calendarExtras,
    system,
    announceChange: () => listeners.forEach((listener) => listener()),
  };
}
