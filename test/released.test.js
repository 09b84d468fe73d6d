import { goneRoles } from '../src/store/selectors';
import { DATABASE, SETTINGS } from './livedApp';
import { span } from './march';
import { relaunch } from './onboardedApp';
import { withReleasedData } from './releasedApp';

const OWN_ENTRIES = {
  shifts: [{ ...span('05T18:00', '06T08:00'), note: 'Release “β”' }],
  daysOff: [{ startDate: '2027-03-10', endDate: '2027-03-12', label: 'Alps' }],
};

test('version 1 of the database and the settings opens whole, and again after its upgrade', async () => {
  const { app, screen } = await withReleasedData(1);
  for (let launch = 0; launch < 2; launch += 1) {
    await relaunch(app);
    const { records, findings } = app.state();
    expect(screen()).toEqual({
      status: 'Blocked',
      reason: 'Blocked early',
      next: '2027-03-03T07:30',
      selection: '3 apps, 1 category, 2 websites',
    });
    expect(records).toMatchObject({
      ...OWN_ENTRIES,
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
    expect(findings).toEqual([{ code: 'shift', ...span('03T20:00', '03T23:00') }]);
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
    ...OWN_ENTRIES,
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

test('version 3 of the database and the cache opens whole', async () => {
  const { app, screen } = await withReleasedData(3);
  await app.open();
  const { records, entries } = app.state();
  expect(screen()).toMatchObject({ status: 'Blocked', reason: 'Blocked early', next: '2027-03-02T22:00' });
  expect(records).toMatchObject(OWN_ENTRIES);
  expect([records.workDays[2].startMin, records.keywords.length]).toEqual([450, 14]);
  expect(entries).toMatchObject([
    { title: 'Primary', kind: 'oncall' },
    { title: 'Town hall', why: 'declined' },
    { title: 'Run', hidden: true },
    { title: 'Run', hidden: false },
    { title: 'Approved time off', why: 'invitation', hidden: false },
    { title: 'Lead OOO', why: 'invitation', hidden: true },
    { title: 'Regatta', why: 'regional', hidden: true },
  ]);
});

test('version 4 of the database opens whole', async () => {
  const { app, screen } = await withReleasedData(4);
  await app.open();
  const { records, findings } = app.state();
  expect(screen()).toMatchObject({ status: 'Blocked', reason: 'Blocked early', next: '2027-03-02T22:00' });
  expect(records).toMatchObject(OWN_ENTRIES);
  expect([records.workDays[2].startMin, records.keywords.length, records.marks.length]).toEqual([450, 14, 4]);
  expect(findings).toEqual([
    { code: 'shift', ...span('02T22:00', '03T06:00') },
    { code: 'shift', startDate: '2027-03-16', endDate: '2027-03-16' },
    { code: 'shift', ...span('19T18:00', '20T08:00') },
    { code: 'holiday', startDate: '2027-03-26', endDate: '2027-03-26' },
    { code: 'timeOff', ...span('05T13:00', '05T17:00') },
    { code: 'meeting', ...span('09T18:00', '09T19:00'), routine: true },
    { code: 'dayOff', startDate: '2027-03-15', endDate: '2027-03-15' },
    { code: 'meeting', ...span('04T19:00', '04T19:30') },
  ]);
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
