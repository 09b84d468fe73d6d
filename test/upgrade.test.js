import { DATABASE, storedText } from './livedApp';
import { span, timed } from './march';
import { failing, relaunch } from './onboardedApp';
import { CACHES, withReleasedData } from './releasedApp';

const ROTA_SHIFT = { code: 'shift', ...span('02T22:00', '03T06:00') };
const UNHIDDEN_MEETING = { code: 'meeting', routine: true, ...span('09T18:00', '09T19:00') };
// What counted in each version's fixture.
const FINDINGS = {
  1: [{ code: 'shift', ...span('03T20:00', '03T23:00') }],
  2: [ROTA_SHIFT, { code: 'timeOff', ...span('05T13:00', '05T17:00') }, UNHIDDEN_MEETING],
  3: [ROTA_SHIFT, UNHIDDEN_MEETING, { code: 'dayOff', startDate: '2027-03-15', endDate: '2027-03-15' }],
};

function expectNoOldEvents(app) {
  expect([...app.databases.keys()]).toEqual([DATABASE]);
  expect(storedText(app).match(/Town hall|Primary|Regatta/g)).toBeNull();
}

test.each([1, 2, 3])('the first plan after version %i has its calendar shift', async (version) => {
  const { app, standIn } = await withReleasedData(version);
  await app.open();
  const [firstPlan] = standIn.calls.find(({ name }) => name === 'registerIntervals').args;
  expect(firstPlan).toContainEqual({ at: FINDINGS[version][0].start, blocked: false });
  expectNoOldEvents(app);
});

const TROUBLES = { kill: (app) => app.kill(), failure: () => Promise.reject(new Error('injected')) };

test.each([1, 2, 3].flatMap((version) => Object.keys(TROUBLES).map((trouble) => [trouble, version])))(
  'a %s at any call of the upgrade from version %i loses nothing, and the next launch finishes it',
  async (trouble, version) => {
    for (let step = 0, calls = Infinity; step <= calls; step += 1) {
      const { app } = await withReleasedData(version);
      const noCalendars = app.beforeCall;
      calls = 0;
      app.beforeCall = (name) => (calls++ === step ? TROUBLES[trouble](app) : noCalendars(name));
      await app.open();
      app.beforeCall = noCalendars;
      await relaunch(app);
      const { findings, records } = app.state();
      expect([step, findings, records.shifts.length]).toEqual([step, FINDINGS[version], 1]);
      expectNoOldEvents(app);
    }
  },
);

test('while the findings cannot be saved, they count, and the old events stay', async () => {
  const { app } = await withReleasedData(3);
  app.beforeCall = failing(/^getCalendar|INTO findings/);
  await app.open();
  await relaunch(app);
  expect([app.state().findings, app.state().unsaved]).toEqual([FINDINGS[3], 'other']);
});

test('one calendar’s damaged events do not cost the others theirs', async () => {
  const { app } = await withReleasedData(3);
  app.databases.get(CACHES[3]).run("UPDATE cache SET json = '[7]' WHERE name = 'work'");
  await app.open();
  expect(app.state().findings).toEqual([ROTA_SHIFT]);
});

test.each([
  ['purged', (files) => files.delete(CACHES[3])],
  ['damaged', (files) => files.get(CACHES[3]).run("UPDATE cache SET json = json || '{'")],
])('if the old events were %s, the first read finishes the upgrade', async (_, lose) => {
  const { app } = await withReleasedData(3);
  lose(app.databases);
  const rota = { id: 'rota', title: 'Rota', events: [timed('Primary', '02T22:00', '03T06:00')] };
  Object.assign(app.calendar.system, { status: 'granted', calendars: [rota] });
  app.beforeCall = null;
  await app.open();
  expect(app.state().findings).toEqual([ROTA_SHIFT]);
  expectNoOldEvents(app);
});

test.each([2, 3])('a reset deletes the file that an upgrade from version %i left', async (version) => {
  const { app } = await withReleasedData(version);
  app.beforeCall = failing(/^getCalendar|cache.db delete/);
  await app.open();
  expect([app.state().findings, app.databases.has(CACHES[version])]).toEqual([FINDINGS[version], true]);
  app.beforeCall = null;
  await app.act('reset');
  expectNoOldEvents(app);
});
