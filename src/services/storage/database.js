import { INITIAL_KEYWORDS, INITIAL_WORK_DAYS } from '../../constants/initialRecords';
import { Problem } from '../problem';
import { BOOLEAN_COLUMNS, MIGRATIONS, RECORD_TABLES, TABLES } from './schema';

const FILE = 'work-blocker.db';

// Rows cross to and from SQLite as one JSON value, since one by one is slow with thousands of events.

async function replaceRows(db, table, rows) {
  const columns = TABLES[table];
  const names = columns.map((column) => `"${column}"`);
  const values = columns.map((_, index) => `value ->> ${index}`);
  await db.execAsync(`DELETE FROM ${table}`);
  await db.runAsync(
    `INSERT INTO ${table} (${names}) SELECT ${values} FROM json_each(?)`,
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  );
}

async function readRows(db, table) {
  const fields = TABLES[table].map((column) => `'${column}', "${column}"`);
  const { json } = await db.getFirstAsync(
    `SELECT json_group_array(json_object(${fields})) AS json FROM (SELECT * FROM ${table} ORDER BY rowid)`,
  );
  const rows = JSON.parse(json);
  for (const column of TABLES[table].filter((name) => BOOLEAN_COLUMNS.includes(name))) {
    for (const row of rows) row[column] = row[column] === null ? null : row[column] === 1;
  }
  return rows;
}

async function migrate(db, newId) {
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new Problem('newerData');
  if (version === MIGRATIONS.length) return;
  await db.withTransactionAsync(async () => {
    await db.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length}`);
    if (version > 0) return;
    await replaceRows(db, 'workDays', INITIAL_WORK_DAYS);
    const keywords = INITIAL_KEYWORDS.map((keyword) => ({ id: newId(), ...keyword }));
    await replaceRows(db, 'keywords', keywords);
  });
}

/** Everything but the settings. Calls must not overlap: expo-sqlite has one transaction per connection. */
export function createDatabase({ sqlite, newId }) {
  let db;
  let stored;

  return {
    async load() {
      db ??= await sqlite.openDatabaseAsync(FILE);
      await migrate(db, newId);
      stored = {};
      for (const table of Object.keys(RECORD_TABLES)) stored[table] = await readRows(db, table);
      return stored;
    },

    /** Writes, in one transaction, each list that is not the very one last stored. */
    async save(lists) {
      await db.withTransactionAsync(async () => {
        for (const table of Object.keys(TABLES)) {
          if (lists[table] !== stored[table]) await replaceRows(db, table, lists[table]);
        }
      });
      stored = lists;
    },

    /** Deletes the file itself, which also works when it is damaged. */
    async erase() {
      const open = db;
      db = undefined;
      await open?.closeAsync();
      await sqlite.deleteDatabaseAsync(FILE);
    },
  };
}
