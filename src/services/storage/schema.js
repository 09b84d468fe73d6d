import { readVersion1Events } from './upgrade';
import { readTables, replaceRows } from './tables';

/** The columns in use of each table but `findings`. `overrides` and `unfinishedUpgrades` hold one row at most. */
export const TABLES = {
  workDays: ['weekday', 'enabled', 'startMin', 'endMin'],
  shifts: ['id', 'start', 'end', 'note'],
  daysOff: ['id', 'startDate', 'endDate', 'label'],
  keywords: ['id', 'kind', 'text'],
  overrides: ['kind', 'start', 'until'],
  marks: ['role', 'origin', 'title', 'times', 'occurrence', 'eventKey', 'hidden'],
  unfinishedUpgrades: ['fromVersion'],
};

export const CREATE_FINDINGS = 'CREATE TABLE findings (role TEXT PRIMARY KEY, spans TEXT NOT NULL)';

/** Less `events` and `transitions`, which later versions would only drop. */
const createVersion1 = (db) =>
  db.execAsync(`CREATE TABLE workDays (
     weekday INTEGER PRIMARY KEY, enabled INTEGER NOT NULL, startMin INTEGER NOT NULL, endMin INTEGER NOT NULL);
   CREATE TABLE shifts (id TEXT PRIMARY KEY, start INTEGER NOT NULL, "end" INTEGER NOT NULL, note TEXT NOT NULL);
   CREATE TABLE daysOff (id TEXT PRIMARY KEY, startDate TEXT NOT NULL, endDate TEXT NOT NULL, label TEXT NOT NULL);
   CREATE TABLE keywords (id TEXT PRIMARY KEY, kind TEXT NOT NULL, text TEXT NOT NULL);
   CREATE TABLE overrides (kind TEXT NOT NULL, start INTEGER NOT NULL, until INTEGER NOT NULL);
   CREATE TABLE hiddenMarks (mark TEXT PRIMARY KEY);`);

/** A mark names a title and start in place of an event's key, unless that would also hide an event that counted. */
async function upgradeToVersion2(db) {
  const events = await readVersion1Events(db).catch(() => []);
  const keys = (await readTables(db, { hiddenMarks: ['mark'] })).hiddenMarks.map(({ mark }) => mark);
  // Letters and digits alone, so that any titles which a mark takes for one are alike here too.
  const likenessOf = ({ title, occurrence }) =>
    occurrence +
    title
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^\p{L}\p{N}]/gu, '');
  const counted = new Set(events.filter(({ key }) => !keys.includes(key)).map(likenessOf));
  const marks = keys.map((key) => {
    const event = events.find((stored) => stored.key === key);
    const isOnlyOne = event && !counted.has(likenessOf(event));
    return { mark: isOnlyOne ? `event ${event.title}\n${event.occurrence}` : key, hidden: true };
  });
  await db.execAsync(`DROP TABLE hiddenMarks; DROP TABLE IF EXISTS transitions;
    CREATE TABLE marks (mark TEXT, hidden INTEGER NOT NULL);`);
  await replaceRows(db, 'marks', ['mark', 'hidden'], marks);
}

/** A mark's text becomes columns, and the order of rows says which wins: an occurrence's comes after its title's. */
async function upgradeToVersion3(db) {
  const { marks } = await readTables(db, { marks: ['mark', 'hidden'] });
  const rows = marks.flatMap(({ mark, hidden }) => {
    const [, family, title, occurrence] = mark.match(/^(event|holiday) (.*)(?:\n(.*))?$/) ?? [];
    if (!family) return { title: '', eventKey: mark, hidden };
    return (family === 'event' ? ['work', 'oncall'] : ['holiday']).map((role) => ({
      role,
      title,
      occurrence,
      hidden,
    }));
  });
  rows.sort((first, second) => Boolean(first.occurrence) - Boolean(second.occurrence));
  await db.execAsync(`DROP TABLE marks; CREATE TABLE marks (role TEXT, origin TEXT, title TEXT NOT NULL,
    times TEXT, occurrence TEXT, eventKey TEXT, hidden INTEGER NOT NULL);`);
  await replaceRows(db, 'marks', ['role', 'title', 'occurrence', 'eventKey', 'hidden'], rows);
}

/** The old events stay until their findings are saved, and so does the row that says where to find them. */
async function upgradeToVersion4(db, fromVersion) {
  await db.execAsync(`${CREATE_FINDINGS}; CREATE TABLE unfinishedUpgrades (fromVersion INTEGER NOT NULL);
    ALTER TABLE marks ADD COLUMN twinTimes TEXT;`);
  if (fromVersion > 0) await db.runAsync('INSERT INTO unfinishedUpgrades VALUES (?)', fromVersion);
}

/** Entry n takes the database from version n to n + 1. None may use the engine, which changes under it. */
export const MIGRATIONS = [createVersion1, upgradeToVersion2, upgradeToVersion3, upgradeToVersion4];
