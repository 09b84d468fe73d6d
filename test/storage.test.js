import { strings } from '../src/i18n/strings';
import { DATABASE, lived } from './livedApp';
import { march, span, timed } from './march';
import { failing, onboarded, relaunch } from './onboardedApp';

const FULL_DISK = /setItem|INSERT|DELETE/;

test.each(["'); DROP TABLE shifts; --", '007', '{"a": null}', '📟'.repeat(80)])(
  'the note %s survives a relaunch',
  async (note) => {
    const { app } = await onboarded();
    await app.act('saveShift', { ...span('03T18:00', '03T19:00'), note });
    await relaunch(app);
    expect(app.state().records.shifts.map((shift) => shift.note)).toEqual([note]);
  },
);

test.each([
  ['saveShift', span('02T19:00', '02T21:00'), /COMMIT/],
  ['changeMeetings', { meetingLeadMin: 9 }, /setItem/],
])('%s that cannot be written is refused with a toast, and nothing changes', async (action, input, fault) => {
  const { app, screen, isShielded } = await lived();
  const { records } = app.state();
  app.beforeCall = failing(fault);
  expect((await app.act(action, input)).ok).toBe(false);
  expect([app.toasts, screen().status, isShielded()]).toEqual([
    [strings.problems.saveFailed],
    'Blocked',
    true,
  ]);
  expect(app.state().records).toBe(records);
});

test('a shift is saved although the settings are not, and the time of the build stays', async () => {
  const { app, clock } = await lived();
  clock.now = march('02T20:30');
  app.beforeCall = failing(/setItem/);
  expect((await app.act('saveShift', span('03T19:00', '03T21:00'))).ok).toBe(true);
  expect(app.state()).toMatchObject({
    unsaved: 'other',
    records: { settings: { planBuiltAt: march('02T20:00') } },
  });
  await relaunch(app);
  expect(app.state().records.shifts).toHaveLength(2);
});

test('on a full disk Allow lifts the shield and says that it is not saved, until it is', async () => {
  const { app, isShielded } = await lived();
  app.beforeCall = failing(FULL_DISK);
  await app.act('allowForAnHour');
  expect([isShielded(), app.state().unsaved]).toEqual([false, 'override']);
  app.beforeCall = null;
  await app.open();
  expect(app.state().unsaved).toBeNull();
  await relaunch(app);
  expect(isShielded()).toBe(false);
});

test('on a full disk a new calendar shift still opens work apps', async () => {
  const { app, work, isShielded } = await lived();
  app.beforeCall = failing(FULL_DISK);
  work.events.push(timed('Pikett', '02T19:00', '02T21:00'));
  await app.open();
  expect(isShielded()).toBe(false);
});

test('a calendar read that met a full disk is stored once there is room', async () => {
  const { app, work, screen } = await lived();
  work.events.push(timed('Pikett', '02T21:00', '02T21:30'));
  app.beforeCall = failing(FULL_DISK);
  await app.open();
  app.beforeCall = null;
  await app.open();
  app.beforeCall = failing(/^getCalendar/);
  await relaunch(app);
  expect(screen().next).toBe('2027-03-02T21:00');
});

test('an override outlasts another edit and a restart', async () => {
  const { app, screen } = await lived();
  await app.act('allowForAnHour');
  await app.act('saveDayOff', { startDate: '2027-03-09' });
  await relaunch(app);
  expect(screen().reason).toBe('Allowed for 1 hour');
});

test('a new shift writes one row, and any edit leaves the list whole and in order', async () => {
  const { app } = await onboarded();
  const add = (note) => app.act('saveShift', { ...span('03T18:00', '03T19:00'), note });
  const changedRows = () => app.databases.get(DATABASE).exec('SELECT total_changes()')[0].values[0][0];
  for (const note of 'abcd') await add(note);
  const before = changedRows();
  await add('e');
  expect(changedRows() - before).toBe(1);

  const [a, b, , , e] = app.state().records.shifts;
  const { undo } = await app.act('removeShift', a.id);
  await app.act('saveShift', { ...b, note: 'B' });
  await app.act('removeShift', e.id);
  await undo();
  await relaunch(app);
  expect(
    app
      .state()
      .records.shifts.map(({ note }) => note)
      .join(''),
  ).toBe('aBcd');
});
