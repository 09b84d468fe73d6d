import { INITIAL_KEYWORDS, INITIAL_WORK_DAYS } from '../../constants/initialRecords';
import { Problem } from '../problem';
import { MIGRATIONS, TABLES } from './schema';
import { createSqliteFile } from './sqliteFile';
import { readTables, replaceRows } from './tables';

/** The parts of the records that the database holds. */
export const DATABASE_PARTS = ['workDays', 'shifts', 'daysOff', 'keywords', 'marks', 'override'];

async function writeParts(db, { override, ...lists }, before = {}) {
  const tables = override === undefined ? lists : { ...lists, overrides: override ? [override] : [] };
  for (const [table, rows] of Object.entries(tables))
    await replaceRows(db, table, TABLES[table], rows, before[table]);
}

/** What the user entered, apart from settings. Calls must not overlap: a connection has one transaction. */
export function createDatabase({ sqlite, newId, logError }) {
  const file = createSqliteFile(sqlite, 'work-blocker.db');

  async function migrate(db, version) {
    await db.withTransactionAsync(async () => {
      for (const migration of MIGRATIONS.slice(version)) await migration(db);
      await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
      if (version > 0) return;
      const keywords = INITIAL_KEYWORDS.map((keyword) => ({ id: newId(), ...keyword }));
      await writeParts(db, { workDays: INITIAL_WORK_DAYS, keywords });
    });
    // Or the titles in a dropped table would stay in the file, and so in backups.
    if (version > 0) await db.execAsync('VACUUM').catch(logError);
  }

  return {
    /** It awaits `beforeMigrating(version, db)` if the database is old, or at version 0 and so about to be made. */
    async load(beforeMigrating) {
      const db = await file.open();
      const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
      if (version > MIGRATIONS.length) throw new Problem('newerData');
      if (version < MIGRATIONS.length) await beforeMigrating(version, db).then(() => migrate(db, version));

      const { overrides, ...lists } = await readTables(db, TABLES);
      if (lists.workDays.length !== INITIAL_WORK_DAYS.length) throw new Error('Weekdays are missing');
      return { ...lists, override: overrides[0] ?? null };
    },

    /** Writes the given parts in one transaction. `before` are the parts as they are stored. */
    async save(parts, before) {
      const db = await file.open();
      await db.withTransactionAsync(() => writeParts(db, parts, before));
    },

    erase: file.erase,
  };
}
