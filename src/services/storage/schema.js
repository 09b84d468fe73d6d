import { fold, occurrenceMarkOf, titleMarkOf } from '../../engine';
import { readVersion1Events } from './oldEvents';
import { readTables, replaceRows } from './tables';

/** The columns of each table. `overrides` holds one row at most. */
export const TABLES = {
  workDays: ['weekday', 'enabled', 'startMin', 'endMin'],
  shifts: ['id', 'start', 'end', 'note'],
  daysOff: ['id', 'startDate', 'endDate', 'label'],
  keywords: ['id', 'kind', 'text'],
  overrides: ['kind', 'start', 'until'],
  marks: ['mark', 'hidden'],
};

const createVersion1 = (db) =>
  db.execAsync(`CREATE TABLE workDays (
     weekday INTEGER PRIMARY KEY, enabled INTEGER NOT NULL, startMin INTEGER NOT NULL, endMin INTEGER NOT NULL);
   CREATE TABLE shifts (id TEXT PRIMARY KEY, start INTEGER NOT NULL, "end" INTEGER NOT NULL, note TEXT NOT NULL);
   CREATE TABLE daysOff (id TEXT PRIMARY KEY, startDate TEXT NOT NULL, endDate TEXT NOT NULL, label TEXT NOT NULL);
   CREATE TABLE keywords (id TEXT PRIMARY KEY, kind TEXT NOT NULL, text TEXT NOT NULL);
   CREATE TABLE overrides (kind TEXT NOT NULL, start INTEGER NOT NULL, until INTEGER NOT NULL);
   CREATE TABLE hiddenMarks (mark TEXT PRIMARY KEY);
   CREATE TABLE events (
     "key" TEXT NOT NULL, id TEXT NOT NULL, calendarId TEXT NOT NULL, title TEXT NOT NULL,
     start INTEGER NOT NULL, "end" INTEGER NOT NULL, allDay INTEGER NOT NULL, startDate TEXT, endDate TEXT,
     cancelled INTEGER NOT NULL, declined INTEGER);
   CREATE TABLE transitions (at INTEGER PRIMARY KEY, blocked INTEGER NOT NULL, reason TEXT NOT NULL);`);

/** Events and the plan leave for the cache, and a mark names a title and start in place of an event's key. */
async function upgradeToVersion2(db) {
  const events = await readVersion1Events(db).catch(() => []);
  const { hiddenMarks } = await readTables(db, { hiddenMarks: ['mark'] });
  const eventsByKey = new Map(events.map((event) => [event.key, event]));
  const marks = hiddenMarks.map(({ mark }) => {
    const event = eventsByKey.get(mark);
    return event ? occurrenceMarkOf(titleMarkOf('work', fold(event.title)), event.occurrence) : mark;
  });

  await db.execAsync(`DROP TABLE hiddenMarks; DROP TABLE IF EXISTS events; DROP TABLE IF EXISTS transitions;
    CREATE TABLE marks (mark TEXT PRIMARY KEY, hidden INTEGER NOT NULL);`);
  const rows = [...new Set(marks)].map((mark) => ({ mark, hidden: true }));
  await replaceRows(db, 'marks', ['mark', 'hidden'], rows);
}

/** The cache leaves the folder that backups include, which changes no table. */
async function upgradeToVersion3() {}

/** Entry n takes the database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS = [createVersion1, upgradeToVersion2, upgradeToVersion3];
