import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { DATABASE, SETTINGS } from './livedApp';
import { failing, installed } from './onboardedApp';

const fixture = (name) => readFileSync(`test/released/${name}`, 'utf8');
// By the version of the database. Later releases write the same settings as 1.2.0.
const SETTINGS_FIXTURES = {
  1: 'settings-1.json',
  2: 'settings-2.json',
  3: 'settings-2-of-1.2.0.json',
  4: 'settings-2-of-1.2.0.json',
};
export const CACHES = { 2: 'work-blocker-cache.db', 3: 'Caches/calendar-cache.db' };

/** A phone with what a release stored, changed by `sql`. Its calendars fail, so only what was stored can answer. */
export async function withReleasedData(version, sql = '') {
  const phone = installed();
  const { app, standIn } = phone;
  const { Database } = await initSqlJs();
  app.databases.set(DATABASE, new Database().run(fixture(`database-${version}.sql`) + sql));
  if (CACHES[version])
    app.databases.set(CACHES[version], new Database().run(fixture(`cache-${version}.sql`)));
  app.values.set(SETTINGS, fixture(SETTINGS_FIXTURES[version]));
  Object.assign(standIn.system, { status: 'approved', hasActivities: true });
  app.beforeCall = failing(/^getCalendar/);
  return phone;
}
