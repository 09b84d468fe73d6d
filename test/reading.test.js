import { allDay, march, span, timed } from './march';
import { addRota, failing, holdUp, onboarded, relaunch, titlesOf } from './onboardedApp';

afterEach(() => jest.useRealTimers());

/** Blocked at 20:00, with an empty rota. */
async function inTheEvening(workEvents) {
  const phone = await onboarded(workEvents);
  const rota = await addRota(phone.app, []);
  phone.clock.now = march('02T20:00');
  await phone.app.open();
  return { ...phone, rota };
}

const tonight = () => timed('Swap', '02T19:00', '03T08:00');

test('a slow work calendar holds up neither the rota nor Allow, and counts when it comes', async () => {
  const { app, work, rota, screen } = await inTheEvening();
  rota.events.push(tonight());
  work.events.push(timed('Pikett', '05T18:00', '05T19:00'));
  const slow = holdUp(app, /getEventsAsync work/);
  jest.useFakeTimers();
  const opened = app.open();
  await jest.advanceTimersByTimeAsync(9_999);
  expect([screen().reason, app.state().calendarRead]).toEqual(['On call until Wed 08:00', 'reading']);
  await jest.advanceTimersByTimeAsync(1);
  await app.store.actions.allowForAnHour();
  expect([screen().reason, app.state().calendarRead]).toEqual(['Allowed for 1 hour', 'slow']);

  slow.release();
  await opened;
  expect([titlesOf(app), app.state().calendarRead]).toEqual([['Swap', 'Pikett'], 'done']);
});

test('time spent suspended is no timeout, for a read or for Screen Time', async () => {
  const { app, screen } = await inTheEvening();
  const timers = new Set();
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((fire, _, ...args) => {
    timers.add(() => fire(...args));
  });
  app.beforeCall = (name) => /applyShield|getEventsAsync/.test(name) && new Promise(() => {});
  await app.store.actions.beginVisit();
  await new Promise(setImmediate);
  // On return, every timer that was waiting is overdue.
  [...timers].forEach((fire) => fire());
  await new Promise(setImmediate);
  jest.restoreAllMocks();
  expect([screen().status, app.state().calendarRead]).toEqual(['Checking…', 'reading']);
});

test('a shift that reached Screen Time is known to the next launch, also after a kill at that moment', async () => {
  const { app, rota, screen } = await inTheEvening();
  rota.events.push(tonight());
  app.afterCall = (name, _, blocked) => name === 'applyShield' && !blocked && app.kill();
  await app.open();
  Object.assign(app, { afterCall: null, beforeCall: failing(/^getCalendar/) });
  await relaunch(app);
  expect(screen().reason).toBe('On call until Wed 08:00');
});

test('accounts are fetched once a visit, and not again for the change that this brings', async () => {
  const { app } = await inTheEvening();
  const fetches = [];
  app.beforeCall = (name) => void (name === 'fetchAccounts' && fetches.push(name));
  await app.open();
  await app.act('readCalendars');
  expect(fetches).toHaveLength(1);
  app.calendar.system.status = 'denied';
  await app.open();
  expect(fetches).toHaveLength(1);
});

test.each([
  ['no end', { start: march('02T21:00') }],
  ['a five-digit year', { start: march('02T21:00'), end: Date.UTC(12_027, 2, 2) }],
  ['an end before its start', span('04T21:00', '03T21:00')],
  ['a last day before its first', { allDay: true, start: '2027-03-05', end: '2027-03-03' }],
])('an event with %s is left out, and the others count', async (_, broken) => {
  const events = () => [{ title: 'Vacation', ...broken }, allDay('Whole', '09')];
  const { app } = await onboarded(events(), events());
  await addRota(app, events());
  await relaunch(app);
  expect([titlesOf(app), app.toasts, app.logs]).toEqual([['Whole', 'Whole', 'Whole'], [], []]);
});

test('a calendar that drops out between the listing and its search is not taken for empty', async () => {
  const { app } = await onboarded([timed('Pikett', '03T18:00', '03T19:00')]);
  app.beforeCall = (name) => name === 'getEventsAsync' && (app.calendar.system.listsNothing = true);
  await app.open();
  expect(titlesOf(app)).toEqual(['Pikett']);
});

test('yesterday’s all-day duty is still read at 03:00, and keeps its night', async () => {
  const { app, clock, screen } = await onboarded([allDay('Pikett', '02')]);
  clock.now = march('03T03:00');
  await relaunch(app);
  expect(screen()).toMatchObject({ status: 'Available', reason: 'On call until Wed 09:00' });
});
