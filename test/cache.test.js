import { rolesWithoutEvents } from '../src/store/selectors';
import { CACHE, hasOwnEntries, lived } from './livedApp';
import { march, span, timed } from './march';
import {
  failing,
  holdUp,
  onboarded,
  relaunch,
  stayBusy,
  titlesOf,
  until,
  watchShields,
} from './onboardedApp';

afterEach(() => jest.useRealTimers());

/** In the calendar's shift, with the app closed. */
async function inMidShift() {
  const phone = await lived();
  phone.clock.now = march('02T22:30');
  await phone.app.open();
  await phone.app.quit();
  return { ...phone, shields: watchShields(phone.standIn) };
}

test('Home shows the digest, and Screen Time confirms it, while the entries are absent', async () => {
  const { app, screen } = await lived();
  await app.quit();
  const becomeIdle = stayBusy(app);
  const opened = app.open();
  await until(() => app.store?.getState().moment);
  await app.store.actions.allowForAnHour();
  await app.store.actions.cancelOverride();
  await until(() => screen().status === 'Blocked');
  expect([screen().next, app.state().entries]).toEqual(['2027-03-02T22:00', null]);
  expect(app.state().namesOnHome).toMatchObject([{ title: 'Pikett' }]);

  await app.store.actions.saveShift(span('02T23:00', '02T23:30'));
  expect(app.state().days[0].openings.at(-1)).toEqual(span('02T22:00', '02T23:30'));
  becomeIdle();
  await opened;
});

test('a digest that is older than the last edit is not used', async () => {
  const { app, standIn } = await lived();
  app.beforeCall = failing(/cache.db INSERT/);
  expect(await app.act('saveShift', span('02T19:00', '02T21:00'))).toEqual({ ok: true });
  const shields = watchShields(standIn);
  await relaunch(app);
  expect(shields()).toEqual([false]);
});

test('the digest names only the entries that Home can show', async () => {
  const { app } = await onboarded([
    timed('Named', '15T18:00', '15T19:00'),
    timed('Cancelled', '15T18:00', '15T19:00', { status: 'cancelled' }),
    timed('Too far', '16T18:00', '16T19:00'),
  ]);
  const [[json]] = app.databases.get(CACHE).exec("SELECT json FROM cache WHERE name = 'digest'")[0].values;
  expect(JSON.parse(json).namesOnHome).toMatchObject([{ title: 'Named' }]);
});

test.each([0, 1, 2])(
  'if SELECT %i on the cache fails, a shift holds, even with no new read',
  async (which) => {
    const { app, screen, shields } = await inMidShift();
    let selects = 0;
    app.beforeCall = (name) =>
      failing(/cache.db SELECT/.test(name) && selects++ === which ? /./ : /^getCalendarsAsync/)(name);
    await app.open();
    expect([screen().status, shields()]).toEqual(['Available', expect.not.arrayContaining([true])]);
  },
);

test('a cache that cannot be read for a whole visit is there for the next', async () => {
  const { app } = await inMidShift();
  app.beforeCall = failing(/cache.db SELECT|^getEventsAsync/);
  await app.open();
  app.beforeCall = failing(/^getEventsAsync/);
  await relaunch(app);
  expect(titlesOf(app)).toEqual(['Pikett']);
});

test('without the cache, the shield waits for the read', async () => {
  const { app, screen, shields } = await inMidShift();
  app.databases.delete(CACHE);
  await app.open();
  expect([screen().status, shields()]).toEqual(['Available', [false]]);
});

test('without the cache, a block keeps its end', async () => {
  const { app, screen } = await onboarded([timed('OOO', '03T00:00', '05T00:00')]);
  await app.act('blockNow');
  await app.quit();
  app.databases.delete(CACHE);
  await app.open();
  expect(app.state().records.override.until).toBe(march('05T09:00'));
  expect(screen().status).toBe('Blocked');
});

test('without the cache, a read that fails says that no events stay', async () => {
  const { app, screen } = await inMidShift();
  app.databases.delete(CACHE);
  app.beforeCall = (name, ids) => String(ids) === 'work' && failing(/getEventsAsync/)(name);
  await app.open();
  expect([screen().status, rolesWithoutEvents(app.state())]).toEqual(['Blocked', ['work']]);
  app.beforeCall = null;
  await app.open();
  expect([screen().status, rolesWithoutEvents(app.state())]).toEqual(['Available', []]);
});

test('without the cache, a read that hangs holds up Allow not at all, and the plan for 10 seconds', async () => {
  const { app, screen } = await inMidShift();
  app.databases.delete(CACHE);
  const slow = holdUp(app, /getEventsAsync/);
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const opened = app.open();
  await slow.arrived;
  expect(screen().status).toBe('Checking…');
  await app.store.actions.allowForAnHour();
  await until(() => screen().status === 'Available');
  await app.store.actions.cancelOverride();
  await jest.advanceTimersByTimeAsync(10_000);
  expect([screen().status, rolesWithoutEvents(app.state())]).toEqual(['Blocked', ['holiday', 'work']]);
  slow.release();
  await opened;
  expect(screen().status).toBe('Available');
});

test.each([
  'DROP TABLE cache',
  'DROP TABLE cache; CREATE TABLE cache (other)',
  "UPDATE cache SET json = '{'",
  "UPDATE cache SET json = '{}'",
  `UPDATE cache SET json = json_set(json, '$.schedule.fixed', 7) WHERE name = 'digest'`,
  `UPDATE cache SET json = json_set(json, '$.namesOnHome', 7) WHERE name = 'digest'`,
  `UPDATE cache SET json = json_set(json, '$.schedule.fixed', json('[]')) WHERE name = 'digest'`,
  `UPDATE cache SET json = '[7]' WHERE name != 'digest'`,
])('the events and the digest are made again after: %s', async (sql) => {
  const { app, screen, standIn } = await lived();
  app.databases.get(CACHE).run(sql);
  await app.quit();
  const opened = app.open();
  await until(() => app.store?.getState().moment);
  expect(app.state().namesOnHome).toEqual(expect.any(Array));
  await opened;
  expect(standIn.system.transitions).toContainEqual({ at: march('02T22:00'), blocked: false });
  app.beforeCall = failing(/^getCalendar/);
  await relaunch(app);
  expect([screen().next, hasOwnEntries(app.state()), app.toasts]).toEqual(['2027-03-02T22:00', true, []]);
  expect((await app.act('saveDayOff', { startDate: '2027-03-04' })).ok).toBe(true);
});

const filesWith = (app, text) =>
  [...app.databases].flatMap(([name, file]) =>
    new TextDecoder().decode(file.export()).includes(text) ? [name] : [],
  );

test('titles of events are stored only where backups do not look', async () => {
  const { app } = await onboarded([timed('Merger talks', '03T18:00', '03T19:00')]);
  expect(filesWith(app, 'Merger talks')).toEqual([CACHE]);
});

test.each([
  ['its role is emptied', (app) => app.act('chooseCalendar', 'work', null)],
  ['access is withdrawn', (app) => (app.calendar.system.status = 'denied') && app.open()],
])('a calendar’s events leave the cache when %s', async (_, change) => {
  const { app } = await onboarded([timed('Merger talks', '03T18:00', '03T19:00')]);
  await change(app);
  expect(JSON.stringify(app.databases.get(CACHE).exec('SELECT * FROM cache'))).not.toContain('Merger');
});
