import { calendarsInUse } from '../../constants/calendarRoles';
import { classifyEvents } from '../../engine';
import { createSqliteFile } from './sqliteFile';
import { readTables } from './tables';

// Version 1 kept the calendars' events in the database, and versions 2 and 3 each in a file of their own.

export async function readVersion1Events(db) {
  const columns = 'key id calendarId title start end allDay startDate endDate cancelled declined'.split(' ');
  const { events } = await readTables(db, { events: columns });
  return events.map(({ id, declined, ...event }) => ({
    ...event,
    occurrence: event.key.slice(id.length + 1),
    reply: declined ? 'declined' : undefined,
  }));
}

async function readCached(file, name) {
  const db = await file.open();
  const { json } = await db.getFirstAsync('SELECT json FROM cache WHERE name = ?', name);
  return JSON.parse(json);
}

async function readVersion2Events(file, calendarId) {
  const { events, answers } = await readCached(file, 'read');
  const replyTo = (key) => ({ declined: 'declined', pending: 'unanswered' })[answers[key]?.answer];
  return events[calendarId].map(({ hasAttendees, someoneElses, observance, ...event }) => ({
    ...event,
    reply: hasAttendees && replyTo(event.key),
    sentByPerson: someoneElses,
    doubts: observance && ['observance'],
  }));
}

const withoutFindings = ({ settings, findings }) =>
  calendarsInUse(settings).filter(({ role }) => !findings[role]);

export function createUpgrade({ sqlite, cacheFolder, logError }, database) {
  const version2File = createSqliteFile(sqlite, 'work-blocker-cache.db');
  const version3File = createSqliteFile(sqlite, 'calendar-cache.db', cacheFolder);
  const eraseOldFiles = () => version2File.erase().then(version3File.erase);
  const readers = {
    1: async (id) => (await database.open().then(readVersion1Events)).filter((old) => old.calendarId === id),
    2: (id) => readVersion2Events(version2File, id),
    3: (id) => readCached(version3File, id),
  };
  let isUnfinished = false;

  return {
    eraseOldFiles,

    /** Those that are missing, or too damaged to be classified, are left out: a read will bring them again. */
    async loadOldEvents(version, records) {
      const events = {};
      isUnfinished = version in readers;
      for (const { role, id } of isUnfinished ? withoutFindings(records) : []) {
        const ifUsable = (list) => classifyEvents({ ...records, role, events: list }) && list;
        events[id] = await readers[version](id).then(ifUsable).catch(logError);
      }
      return events;
    },

    /** Deletes the old events once each calendar has findings among the `saved` records. */
    async finish(saved) {
      if (!isUnfinished || withoutFindings(saved).length > 0) return;
      isUnfinished = false;
      const db = await eraseOldFiles().then(database.open);
      // Without VACUUM, a dropped table's titles would stay in the file. The row goes last, in case of a kill.
      await db.execAsync('DROP TABLE IF EXISTS events; VACUUM; DELETE FROM unfinishedUpgrades');
    },
  };
}
