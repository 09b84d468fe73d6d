import { readTables } from './tables';

// Versions 1 and 2 kept the calendars' events where backups include them.

const OLD_CACHE = 'work-blocker-cache.db';

export async function readVersion1Events(db) {
  const columns = 'key id calendarId title start end allDay startDate endDate cancelled declined'.split(' ');
  const { events } = await readTables(db, { events: columns });
  return events.map(({ id, declined, ...event }) => ({
    ...event,
    occurrence: event.key.slice(id.length + 1),
    reply: declined ? 'declined' : undefined,
  }));
}

async function readVersion2Events(sqlite) {
  const db = await sqlite.openDatabaseAsync(OLD_CACHE);
  const row = await db
    .getFirstAsync("SELECT json FROM cache WHERE name = 'read'")
    .finally(() => db.closeAsync());
  const { events, answers } = JSON.parse(row.json);
  const replyTo = (key) => ({ declined: 'declined', pending: 'unanswered' })[answers[key]?.answer];
  return Object.entries(events).flatMap(([calendarId, list]) =>
    list.map(({ hasAttendees, someoneElses, observance, ...event }) => ({
      ...event,
      calendarId,
      reply: hasAttendees && replyTo(event.key),
      sentByPerson: someoneElses,
      doubts: observance && ['observance'],
    })),
  );
}

/** The events by calendar id. */
export async function readOldEvents(version, db, sqlite) {
  const events = {};
  for (const event of await (version === 1 ? readVersion1Events(db) : readVersion2Events(sqlite))) {
    (events[event.calendarId] ??= []).push(event);
  }
  return events;
}

/** The library rejects once the file is gone. */
export const removeOldCache = (sqlite) => sqlite.deleteDatabaseAsync(OLD_CACHE).catch(() => {});
