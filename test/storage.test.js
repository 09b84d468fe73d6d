import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { march, span } from './march';
import { installed, onboarded } from './onboardedApp';

const [DATABASE, SETTINGS] = ['work-blocker.db', 'work-blocker.settings'];

/** A phone with what version 1 of both formats stored. */
async function withReleasedData() {
  const phone = installed();
  const { Database } = await initSqlJs();
  phone.app.databases.set(DATABASE, new Database().run(readFileSync('test/released/database-1.sql', 'utf8')));
  phone.app.values.set(SETTINGS, readFileSync('test/released/settings-1.json', 'utf8'));
  phone.standIn.system.status = 'approved';
  // Only what was stored can answer.
  phone.app.beforeCall = (name) => name.startsWith('getCalendar') && Promise.reject(new Error('injected'));
  return phone;
}

test('version 1 of the database and the settings opens whole', async () => {
  const { app, screen } = await withReleasedData();
  await app.open();
  const { records, entries } = app.state();
  expect(screen()).toEqual({
    status: 'Blocked',
    reason: 'Blocked early',
    next: '2027-03-03T07:30',
    selection: '3 apps, 1 category, 2 websites',
  });
  expect(records.shifts).toMatchObject([{ ...span('05T18:00', '06T08:00'), note: 'Release “β”' }]);
  expect(records.daysOff).toMatchObject([{ startDate: '2027-03-10', endDate: '2027-03-12', label: 'Alps' }]);
  expect(entries).toMatchObject([
    { kind: 'oncall', title: 'Astreinte', start: march('03T20:00') },
    { kind: 'ignored', title: 'Town hall' },
    { kind: 'holiday', title: 'Halloween', hidden: true },
  ]);
});

test.each([
  ['database', (app) => app.databases.get(DATABASE).run('PRAGMA user_version = 99')],
  ['settings', (app) => app.values.set(SETTINGS, '{"version":99}')],
])('a newer %s is refused and left alone, and so is Screen Time', async (_, upgrade) => {
  const { app, standIn } = await withReleasedData();
  upgrade(app);
  const stored = () => [app.databases.get(DATABASE).export(), app.values.get(SETTINGS)];
  const before = stored();
  await app.open();
  expect(app.state().loadProblem).toBe('newerData');
  expect(stored()).toEqual(before);
  expect(standIn.calls.filter(({ name }) => name !== 'getAuthorizationStatus')).toEqual([]);
});

test('Home is ready from storage while calendars and Screen Time are still silent', async () => {
  const { app, screen } = await withReleasedData();
  let answer;
  const silence = new Promise((resolve) => (answer = resolve));
  app.beforeCall = (name) => /^(getCalendar|getAuthorization)/.test(name) && silence;
  const opened = app.open();
  while (!app.store?.getState().moment) await new Promise(setImmediate);
  expect(screen()).toMatchObject({ status: 'Blocked', next: '2027-03-03T07:30' });
  answer();
  await opened;
});

test.each(["'); DROP TABLE shifts; --", '007', '{"a": null}', '📟'.repeat(80)])(
  'the note %s survives a relaunch',
  async (note) => {
    const { app } = await onboarded();
    await app.act('saveShift', { ...span('03T18:00', '03T19:00'), note });
    await app.quit();
    await app.open();
    expect(app.state().records.shifts.map((shift) => shift.note)).toEqual([note]);
  },
);
