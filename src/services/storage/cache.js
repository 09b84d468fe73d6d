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
  const storedTexts = new Map();

  function erase() {
    storedTexts.clear();
    return file.erase();
  }

  async function read(name) {
    const db = await file.open();
    await db.execAsync(CREATE_TABLE);
    const row = await db.getFirstAsync('SELECT json FROM cache WHERE name = ?', name);
    storedTexts.set(name, row?.json);
    return row ? JSON.parse(row.json) : null;
  }

  async function write(name, value) {
    // Nobody waits for this, and the text can be long.
    await clock.whenIdle();
    const text = JSON.stringify(value);
    if (text === storedTexts.get(name)) return;
    const db = await file.open();
    await db.execAsync(CREATE_TABLE);
    await db.runAsync('INSERT OR REPLACE INTO cache VALUES (?, ?)', name, text);
    storedTexts.set(name, text);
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
