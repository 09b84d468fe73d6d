import { createScreenTimeStandIn } from '../modules/screen-time/standIn';
import { PICKER_ITEMS } from '../simulator/browser/sampleData';
import { createAppHost } from '../simulator/phone/appHost';
import { setZone } from '../simulator/phone/zone';
import { screenOf } from '../simulator/runner/runScenario';
import { march } from './march';

/** The app on the stand-ins, not yet opened, on Tuesday 2 March at 16:00 in Zurich. */
export function installed() {
  setZone('Europe/Zurich');
  const clock = { now: march('02T16:00') };
  const prompts = { authorize: () => true, pick: () => PICKER_ITEMS };
  const standIn = createScreenTimeStandIn({ prompts });
  const app = createAppHost({ screenTime: standIn.screenTime, now: () => clock.now });
  const isShielded = () => standIn.system.shieldedIds.length > 0;
  return { app, standIn, prompts, clock, isShielded, screen: () => screenOf(app.state()) };
}

/** Onboarded, with a work and a holidays calendar chosen, and meetings on. */
export async function onboarded(workEvents = [], holidays = []) {
  const { app, ...rest } = installed();
  const work = { id: 'work', title: 'Work', account: 'Office', events: workEvents };
  const feasts = { id: 'feasts', title: 'Feasts', account: 'Feeds', readOnly: true, events: holidays };
  app.calendar.system.calendars = [work, feasts];
  await app.open();
  for (const action of ['grantScreenTime', 'pickApps', 'finishOnboarding', 'grantCalendar']) {
    await app.act(action);
  }
  await app.act('changeMeetings', { meetingsOpen: true });
  await app.act('chooseCalendar', 'work', work);
  await app.act('chooseCalendar', 'holiday', feasts);
  return { app, work, feasts, ...rest };
}

/** Chooses a rota with these events as the on-call calendar. */
export async function addRota(app, events, more) {
  const rota = { id: 'rota', title: 'Rota', account: 'Feeds', readOnly: true, events, ...more };
  app.calendar.system.calendars.push(rota);
  await app.act('chooseCalendar', 'oncall', rota);
  return rota;
}

/** Gives a function that lists each state of the shield that the app has asked for since. */
export function watchShields(standIn) {
  const from = standIn.calls.length;
  return () =>
    standIn.calls.slice(from).flatMap(({ name, args }) => (name === 'applyShield' ? [args[1]] : []));
}

export const titlesOf = (app) => app.state().entries.map(({ title }) => title);

export const hiddenOf = (app) => app.state().entries.map(({ hidden }) => hidden);

export async function relaunch(app) {
  await app.quit();
  await app.open();
}

/** For `beforeCall`: the calls whose names match fail. */
export const failing = (pattern) => (name) => pattern.test(name) && Promise.reject(new Error('injected'));

/**
 * Makes the first matching call wait in `hook`, which is 'beforeCall' or 'afterCall', until `release` is called.
 * The pattern is tried on the call's name and first argument.
 */
export function holdUp(app, pattern, hook = 'beforeCall') {
  let release, noteArrival;
  const released = new Promise((resolve) => (release = resolve));
  const arrived = new Promise((resolve) => (noteArrival = resolve));
  app[hook] = (name, firstArgument) => {
    if (!pattern.test(`${name} ${firstArgument}`)) return;
    app[hook] = null;
    noteArrival();
    return released;
  };
  return { arrived, release };
}

/** Keeps the app from what it does when idle, until the function that this gives is called. */
export function stayBusy(app) {
  let becomeIdle;
  const idle = new Promise((resolve) => (becomeIdle = resolve));
  app.beforeCall = (name) => name === 'whenIdle' && idle;
  return becomeIdle;
}

export async function until(condition) {
  for (let turn = 0; turn < 1000; turn += 1) {
    if (condition()) return;
    await new Promise(setImmediate);
  }
  throw new Error(`This never held: ${condition}`);
}
