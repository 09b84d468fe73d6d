/** Entry n takes the database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS = [
  `CREATE TABLE workDays (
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
   CREATE TABLE transitions (at INTEGER PRIMARY KEY, blocked INTEGER NOT NULL, reason TEXT NOT NULL);`,
];

/** The columns of each list in the records. `overrides` holds one row at most. */
export const RECORD_TABLES = {
  workDays: ['weekday', 'enabled', 'startMin', 'endMin'],
  shifts: ['id', 'start', 'end', 'note'],
  daysOff: ['id', 'startDate', 'endDate', 'label'],
  keywords: ['id', 'kind', 'text'],
  overrides: ['kind', 'start', 'until'],
  hiddenMarks: ['mark'],
  events: [
    'key',
    'id',
    'calendarId',
    'title',
    'start',
    'end',
    'allDay',
    'startDate',
    'endDate',
    'cancelled',
    'declined',
  ],
};

export const TABLES = { ...RECORD_TABLES, transitions: ['at', 'blocked', 'reason'] };

export const BOOLEAN_COLUMNS = ['enabled', 'allDay', 'cancelled', 'declined'];
