import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { allWithTitle, onlyThisOne } from '../src/engine';
import { goneRoles } from '../src/store/selectors';
import { allDay, march, span, timed } from './march';
import { failing, hiddenOf, installed, relaunch, titlesOf } from './onboardedApp';

const [DATABASE, SETTINGS] = ['work-blocker.db', 'work-blocker.settings'];
const fixture = (name) => readFileSync(`test/released/${name}`, 'utf8');

/** A phone with what a release stored, changed by `sql`. Its calendars fail, so only what was stored can answer. */
async function withReleasedData(version, sql = '') {
  const phone = installed();
  const { app, standIn } = phone;
  const { Database } = await initSqlJs();
  app.databases.set(DATABASE, new Database().run(fixture(`database-${version}.sql`) + sql));
  if (version === 2) app.databases.set('work-blocker-cache.db', new Database().run(fixture('cache-2.sql')));
  app.values.set(SETTINGS, fixture(`settings-${version}.json`));
  Object.assign(standIn.system, { status: 'approved', hasActivities: true });
  app.beforeCall = failing(/^getCalendar/);
  return phone;
}

function offerCalendars(app, workEvents, idSuffix = '') {
  const work = { id: `work${idSuffix}`, idSuffix, title: 'Work', events: workEvents };
  Object.assign(app.calendar.system, { status: 'granted', calendars: [work] });
  app.beforeCall = null;
}

test('version 1 of the database and the settings opens whole, and again after its upgrade', async () => {
  const { app, screen } = await withReleasedData(1);
  for (let launch = 0; launch < 2; launch += 1) {
    await relaunch(app);
    const { records, entries } = app.state();
    expect(screen()).toEqual({
      status: 'Blocked',
      reason: 'Blocked early',
      next: '2027-03-03T07:30',
      selection: '3 apps, 1 category, 2 websites',
    });
    expect(records).toMatchObject({
      shifts: [{ ...span('05T18:00', '06T08:00'), note: 'Release “β”' }],
      daysOff: [{ startDate: '2027-03-10', endDate: '2027-03-12', label: 'Alps' }],
      settings: {
        workCalendarId: 'work',
        holidayCalendarId: 'feasts',
        oncallCalendarId: null,
        calendarAccess: 'granted',
        meetingsOpen: true,
      },
    });
    expect(records.keywords.map(({ text }) => text).join()).toBe(
      'on call,on-call,Pikett,vacation,OOO,holiday,Astreinte',
    );
    expect(entries).toMatchObject([
      { kind: 'oncall', title: 'Astreinte', start: march('03T20:00') },
      { kind: 'ignored', title: 'Town hall', why: 'declined' },
      { kind: 'holiday', title: 'Halloween', hidden: true },
    ]);
  }
});

test('version 2 of the database, the settings and the cache opens whole', async () => {
  const { app, screen } = await withReleasedData(2);
  await app.open();
  const { records, entries } = app.state();
  expect(screen()).toEqual({
    status: 'Blocked',
    reason: 'Blocked early',
    next: '2027-03-02T22:00',
    selection: '3 apps, 1 category, 2 websites',
  });
  expect(records).toMatchObject({
    shifts: [{ ...span('05T18:00', '06T08:00'), note: 'Release “β”' }],
    daysOff: [{ startDate: '2027-03-10', endDate: '2027-03-12', label: 'Alps' }],
    settings: {
      workCalendarId: 'work',
      oncallCalendarId: 'rota',
      calendarNames: { holiday: { title: 'Feasts' } },
    },
  });
  expect([records.workDays[2].startMin, records.keywords.length, goneRoles(records.settings)]).toEqual([
    450,
    14,
    ['holiday'],
  ]);
  expect(entries).toMatchObject([
    { title: 'Primary', kind: 'oncall' },
    { title: 'Town hall', why: 'declined' },
    { title: 'OOO', leave: { timeOff: [span('05T13:00', '05T17:00')] } },
    { title: 'Run', why: 'routine', hidden: true },
    { title: 'Run', why: 'routine', hidden: false },
    { title: 'Lead OOO', why: 'invitation', hidden: true },
  ]);
});

const MARK_THE_SHIFT = "INSERT INTO hiddenMarks VALUES ('work-event-0 1804100400000');";
const shifts = () => [timed('Astreinte', '03T20:00', '03T23:00'), timed('Astreinte', '04T20:00', '04T23:00')];

test('a version 1 hide mark still hides its event, and now outlives new ids', async () => {
  const { app } = await withReleasedData(1, MARK_THE_SHIFT);
  for (const idSuffix of ['', '+']) {
    offerCalendars(app, shifts(), idSuffix);
    await app.open();
    expect(hiddenOf(app)).toEqual([true, false]);
  }
  // The holidays calendar was deleted before its name was ever stored.
  const { settings } = app.state().records;
  expect([goneRoles(settings), settings.calendarNames.holiday.title]).toEqual([['holiday'], '']);
});

test.each(['DELETE FROM events;', 'DROP TABLE events; DROP TABLE transitions;'])(
  'a version 1 hide mark holds, and can be undone, after: %s',
  async (sql) => {
    const { app } = await withReleasedData(1, MARK_THE_SHIFT + sql);
    offerCalendars(app, shifts());
    await app.open();
    expect(hiddenOf(app)).toEqual([true, false]);
    await app.act('setHidden', onlyThisOne(app.state().entries[0]), false);
    expect(hiddenOf(app)).toEqual([false, false]);
  },
);

test('an event that counted in version 1 does not go with its hidden namesake', async () => {
  const twin = `INSERT INTO events SELECT 'twin 1804100400000', 'twin', calendarId, title, start, "end", 0, NULL, NULL, 0, NULL
    FROM events WHERE title = 'Astreinte';`;
  const { app } = await withReleasedData(1, MARK_THE_SHIFT + twin);
  offerCalendars(app, [shifts()[0], { ...shifts()[0], id: 'twin' }]);
  await app.open();
  expect(app.state().entries).toMatchObject([{ title: 'Astreinte', hidden: false }]);
});

test('every kind of version 2 mark does what it did, until a newer word', async () => {
  const marks = [
    [`event ON CALL\n${march('05T18:00')}`, 0],
    ['event ON CALL', 1],
    ['event LEAD OOO\n2027-03-09', 0],
    ['event ', 1],
    ['holiday FEAST', 1],
    [`by-key ${march('11T18:00')}`, 1],
  ];
  const { app } = await withReleasedData(
    2,
    marks.map(([mark, hidden]) => `INSERT INTO marks VALUES ('${mark}', ${hidden});`).join(''),
  );
  offerCalendars(app, [
    timed('On call', '04T18:00', '04T19:00', { invited: true }),
    timed('on  call', '06T18:00', '06T19:00', { originalStart: march('05T18:00') }),
    allDay('Lead OOO', '09', { invited: true, free: true }),
    timed(undefined, '10T18:00', '10T19:00'),
    timed('Sync', '11T18:00', '11T19:00', { id: 'by-key' }),
    allDay('Feast', '12'),
  ]);
  app.calendar.system.calendars.push(
    { id: 'rota', title: 'Rota', events: [allDay('On Call', '13')] },
    { id: 'feasts', title: 'Feasts', account: 'Feeds', events: [allDay('Feast', '15')] },
  );
  await app.open();
  expect(hiddenOf(app)).toEqual([true, false, false, true, true, false, true, true]);

  await app.act('setHidden', allWithTitle(app.state().entries[6]), false);
  await relaunch(app);
  expect(hiddenOf(app)).toEqual([true, false, false, true, true, false, false, true]);
});

test('to unhide a title that version 2 hid does not let colleagues’ leave count', async () => {
  const { app } = await withReleasedData(2, "INSERT INTO marks VALUES ('event OOO', 1);");
  offerCalendars(app, [allDay('OOO', '04'), allDay('OOO', '05', { invited: true })]);
  await app.open();
  await app.act('setHidden', app.state().entries[0].mark, false);
  expect(hiddenOf(app)).toEqual([false, true]);
});

test('a kill before any call of the upgrade loses nothing', async () => {
  for (let step = 0, calls = Infinity; step < calls; step += 1) {
    const { app } = await withReleasedData(1, MARK_THE_SHIFT);
    calls = 0;
    app.beforeCall = (name) => (calls++ === step ? app.kill() : failing(/^getCalendar/)(name));
    await app.open();
    calls += calls > step ? 1 : 0;
    app.beforeCall = failing(/^getCalendar/);
    await relaunch(app);
    expect([step, hiddenOf(app), app.state().records.shifts.length]).toEqual([step, [true, false, true], 1]);
  }
});

test('a cache that cannot be written does not stop the upgrade from version 1', async () => {
  const { app } = await withReleasedData(1);
  app.beforeCall = failing(/^getCalendar|cache.db/);
  await app.open();
  expect([app.state().loadProblem, titlesOf(app)]).toEqual([null, ['Astreinte', 'Town hall', 'Halloween']]);
});

test.each([1, 2])('the upgrade from version %i leaves no event where backups look', async (version) => {
  const { app } = await withReleasedData(version);
  await app.open();
  const backedUp = [...app.databases].filter(([name]) => !name.startsWith('Caches/'));
  expect(backedUp.map(([name]) => name)).toEqual([DATABASE]);
  expect(new TextDecoder().decode(backedUp[0][1].export())).not.toContain('Town hall');
});

test('a version 1 doubt about the selection stays a doubt', async () => {
  const { app, screen } = await withReleasedData(1);
  app.values.set(SETTINGS, app.values.get(SETTINGS).replace('NeedsCheck":false', 'NeedsCheck":true'));
  await app.open();
  expect(screen().status).toBe('Not confirmed');
});

test('a setting that was added since takes its default', async () => {
  const { app } = await withReleasedData(1);
  await app.open();
  const { version, settings } = JSON.parse(app.values.get(SETTINGS));
  app.values.set(SETTINGS, JSON.stringify({ version, settings: { ...settings, meetingLeadMin: undefined } }));
  await relaunch(app);
  expect(app.state().records.settings).toMatchObject({ meetingLeadMin: 5, workCalendarId: 'work' });
});

test.each([
  ['database', (app) => app.databases.get(DATABASE).run('PRAGMA user_version = 99')],
  ['settings', (app) => app.values.set(SETTINGS, '{"version":99}')],
])('a newer %s is refused and left alone, and so is Screen Time', async (_, upgrade) => {
  const { app, standIn } = await withReleasedData(1);
  upgrade(app);
  const stored = () => [app.databases.get(DATABASE).export(), app.values.get(SETTINGS)];
  const before = stored();
  await app.open();
  await app.act('discardUnreadable');
  expect(app.state().loadProblem).toBe('newerData');
  expect([stored(), standIn.calls]).toEqual([before, []]);
});
