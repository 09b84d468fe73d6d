import isEqual from 'fast-deep-equal';
import { calendarsInUse } from '../../constants/calendarRoles';
import { removeOldCache } from './oldEvents';
import { createSqliteFile } from './sqliteFile';

const CREATE_TABLE = 'CREATE TABLE IF NOT EXISTS cache (name TEXT PRIMARY KEY, json TEXT NOT NULL)';

/**
 * JSON values that can be made again: each calendar's events under its id, and the digest. They have a file of their
 * own, which backups leave out, and whose damage never touches what the user entered. Calls must not overlap.
 */
export function createCache({ sqlite, cacheFolder, logError }) {
  const file = createSqliteFile(sqlite, 'calendar-cache.db', cacheFolder);
  const stored = new Map();
  let hasFailedToRead = false;

  async function load(name) {
    const db = await file.open();
    await db.execAsync(CREATE_TABLE);
    const row = await db.getFirstAsync('SELECT json FROM cache WHERE name = ?', name);
    stored.set(name, row && JSON.parse(row.json));
  }

  /** Null if the value is missing, cannot be read just now, or does not pass `isUsable`, which may throw. */
  async function read(name, isUsable) {
    try {
      if (!stored.has(name)) await load(name);
      return stored.get(name) && isUsable(stored.get(name)) ? stored.get(name) : null;
    } catch (error) {
      logError(error);
      hasFailedToRead = true;
      return null;
    }
  }

  /** Any write removes all rows but these. One whose value is absent is left as it is. */
  async function write(rows) {
    const changed = rows.filter(([name, value]) => value && !isEqual(value, stored.get(name)));
    if (changed.length === 0) return;
    const names = rows.map(([name]) => name);
    const db = await file.open();
    await db.withTransactionAsync(async () => {
      await db.execAsync(CREATE_TABLE);
      await db.runAsync(
        'DELETE FROM cache WHERE name NOT IN (SELECT value FROM json_each(?))',
        JSON.stringify(names),
      );
      for (const [name, value] of changed) {
        await db.runAsync('INSERT OR REPLACE INTO cache VALUES (?, ?)', name, JSON.stringify(value));
      }
    });
    for (const name of stored.keys()) if (!names.includes(name)) stored.delete(name);
    for (const [name, value] of changed) stored.set(name, value);
    await removeOldCache(sqlite);
  }

  async function erase() {
    stored.clear();
    hasFailedToRead = false;
    await file.erase();
  }

  /** New events without a digest remove the old digest, which no longer fits them. */
  async function save({ settings, events }, digest) {
    const rows = calendarsInUse(settings).map(({ id }) => [id, events[id]]);
    if (digest) rows.push(['digest', digest]);
    await write(rows).catch((error) => {
      // Only a file that can be neither read nor written is taken for damaged.
      if (!hasFailedToRead) throw error;
      return erase().then(() => write(rows));
    });
  }

  return { read, save, erase };
}
