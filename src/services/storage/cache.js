import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { createSqliteFile } from './sqliteFile';

// To change the shape of a value, give it a new name or migrate it with the database.
const CREATE_TABLE = 'CREATE TABLE IF NOT EXISTS cache (name TEXT PRIMARY KEY, json TEXT NOT NULL)';

/**
 * JSON values that can be made again: the last calendar read, and the plan.
 * They have a file of their own, so that damage to them never touches what the user entered.
 */
export function createCache({ sqlite, clock, logError }) {
  const file = createSqliteFile(sqlite, 'work-blocker-cache.db');
  const inTurn = pLimit(1);
  const stored = new Map();

  function erase() {
    stored.clear();
    return file.erase();
  }

  async function read(name) {
    const db = await file.open();
    await db.execAsync(CREATE_TABLE);
    const row = await db.getFirstAsync('SELECT json FROM cache WHERE name = ?', name);
    stored.set(name, row && JSON.parse(row.json));
    return stored.get(name);
  }

  async function write(name, value) {
    if (isEqual(value, stored.get(name))) return;
    // Nobody waits for this, and the text can be long.
    await clock.whenIdle();
    const db = await file.open();
    await db.execAsync(CREATE_TABLE);
    await db.runAsync('INSERT OR REPLACE INTO cache VALUES (?, ?)', name, JSON.stringify(value));
    stored.set(name, value);
  }

  async function discard(damage) {
    logError(damage);
    await erase().catch(logError);
    return null;
  }

  return {
    /** Null if the value is missing or damaged. Never rejects. */
    read: (name) => inTurn(() => read(name).catch(discard)),
    write: (name, value) => inTurn(() => write(name, value)),
    erase: () => inTurn(erase),
  };
}
