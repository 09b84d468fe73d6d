import { march, timed } from './march';
import { addRota, holdUp, onboarded, until } from './onboardedApp';

const nextTask = () => new Promise(setImmediate);

/** Blocked at 20:00. `bookShift` puts a shift that is under way into the rota. */
async function inTheEvening() {
  const phone = await onboarded();
  const rota = await addRota(phone.app, []);
  phone.clock.now = march('02T20:00');
  await phone.app.open();
  return {
    ...phone,
    bookShift: () => rota.events.push(timed('Swap', '02T19:00', '03T08:00')),
    isAwake: () => phone.standIn.system.awake,
  };
}

test('the app stays awake from before a read until Screen Time has answered for its result', async () => {
  const { app, bookShift, isAwake } = await inTheEvening();
  bookShift();
  const slow = holdUp(app, /registerIntervals/, 'afterCall');
  const awakeAtEachRead = [];
  app.beforeCall = (name) => void (name.startsWith('getCalendar') && awakeAtEachRead.push(isAwake()));
  app.store.actions.readCalendars();
  await until(() => app.state().calendarRead === 'done');
  await nextTask();
  expect([awakeAtEachRead, isAwake()]).toEqual([[true, true], true]);
  slow.release();
  await app.settled();
  expect(isAwake()).toBe(false);
});

test('a read that ends leaves the app awake for another that is still open', async () => {
  const { app, isAwake } = await inTheEvening();
  const slow = holdUp(app, /getEventsAsync/);
  app.store.actions.readCalendars();
  app.store.actions.readCalendars();
  await slow.arrived;
  await nextTask();
  expect(isAwake()).toBe(true);
  slow.release();
  await app.settled();
  expect(isAwake()).toBe(false);
});

test('after asking for a fetch the app stays awake for 15 seconds, which nobody waits for', async () => {
  const { app, bookShift, isAwake, isShielded } = await inTheEvening();
  const wait = holdUp(app, /^sleep 15000/);
  await app.open();
  expect([app.state().calendarRead, isAwake()]).toEqual(['done', true]);

  bookShift();
  await app.act('readCalendars');
  expect([isShielded(), isAwake()]).toEqual([false, true]);
  wait.release();
  await nextTask();
  expect(isAwake()).toBe(false);
});
