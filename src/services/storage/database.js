import { ROLES } from '../../constants/calendarRoles';
import { INITIAL_KEYWORDS, INITIAL_WORK_DAYS } from '../../constants/initialRecords';
import { Problem } from '../problem';
import { readFindings, writeFindings } from './findingsTable';
import { MIGRATIONS, TABLES } from './schema';
import { createSqliteFile } from './sqliteFile';
import { readTables, replaceRows } from './tables';

const ENTERED_PARTS = ['workDays', 'shifts', 'daysOff', 'keywords', 'marks', 'override'];

const writePart = (db, name, value, before) =>
  name === 'override'
    ? replaceRows(db, 'overrides', TABLES.overrides, value ? [value] : [])
    : replaceRows(db, name, TABLES[name], value, before);

/** All stored records but the settings. Calls must not overlap: a connection has one transaction. */
export function createDatabase({ sqlite, newId }) {
  const file = createSqliteFile(sqlite, 'work-blocker.db');

  async function migrate(db, version) {
    for (const migration of MIGRATIONS.slice(version)) await migration(db, version);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    if (version > 0) return;
    const keywords = INITIAL_KEYWORDS.map((keyword) => ({ id: newId(), ...keyword }));
    await writePart(db, 'keywords', keywords);
    await writePart(db, 'workDays', INITIAL_WORK_DAYS);
  }

  return {
    ...file,

    /** It awaits `beforeCreating()` if there is no database yet. */
    async load(beforeCreating) {
      const db = await file.open();
      const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
      if (version > MIGRATIONS.length) throw new Problem('newerData');
      if (version === 0) await beforeCreating();
      if (version < MIGRATIONS.length) await db.withTransactionAsync(() => migrate(db, version));

      const [{ overrides, unfinishedUpgrades, ...lists }, findings] = await Promise.all([
        readTables(db, TABLES),
        readFindings(db),
      ]);
      if (lists.workDays.length !== INITIAL_WORK_DAYS.length) throw new Error('Weekdays are missing');
      const records = { ...lists, override: overrides[0] ?? null, findings };
      return { records, upgradingFrom: unfinishedUpgrades[0]?.fromVersion };
    },

    /** Writes, in one transaction, the parts of `records` that are not those of `stored`. */
    async save(records, stored) {
      const names = ENTERED_PARTS.filter((name) => records[name] !== stored[name]);
      const roles = ROLES.filter((role) => records.findings[role] !== stored.findings[role]);
      if (names.length + roles.length === 0) return;
      const db = await file.open();
      await db.withTransactionAsync(async () => {
        for (const name of names) await writePart(db, name, records[name], stored[name]);
        for (const role of roles) await writeFindings(db, role, records.findings[role]);
      });
    },
  };
}
