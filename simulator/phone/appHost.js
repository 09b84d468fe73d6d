import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { createBlockerStore } from '../../src/store/createBlockerStore';
import { createCalendarStandIn } from './calendarStandIn';
import { createMemorySqlite, keyValueStoreOver } from './memoryStorage';
import { currentZone } from './zone';

/**
 * Runs the app's real store and services in Node, with storage and calendars that outlive it.
 * Tests may set `beforeCall(name, ...args)` to fail, delay or count any call that leaves the app,
 * and `afterCall` to delay the answer of one that has taken effect.
 */
export function createAppHost({ screenTime, now, onLaunch }) {
  const values = new Map();
  let killed = false;

  async function beforeCall(name, ...args) {
    if (!killed) await host.beforeCall?.(name, ...args);
    if (killed) throw new Error('The app is not running');
  }

  function guarded(calls, inTurn = (call) => call()) {
    async function call(name, args) {
      await beforeCall(name, ...args);
      const result = await calls[name](...args);
      await host.afterCall?.(name, ...args);
      return result;
    }
    return Object.fromEntries(
      Object.keys(calls).map((name) => [name, (...args) => inTurn(() => call(name, args))]),
    );
  }

  const calendar = createCalendarStandIn({ status: 'undetermined', calendars: [] }, () => true);
  const sqlite = createMemorySqlite(beforeCall);
  const { clearStorage, ...items } = guarded(keyValueStoreOver(values));
  const device = {
    sqlite,
    cacheFolder: 'Caches',
    keyValueStore: { ...items, clear: clearStorage },
    // The library's calls share one serial queue.
    calendars: guarded(calendar.calendars, pLimit(1)),
    calendarExtras: guarded(calendar.calendarExtras),
    screenTime: guarded(screenTime),
    newId: randomUUID,
    notify: (message) => !killed && host.toasts.push(message),
    log: (text) => host.logs.push(text),
    clock: {
      now,
      zone: currentZone,
      sleep: async (delay) => void (await host.beforeCall?.('sleep', delay)),
      whenIdle: async () => void (await host.beforeCall?.('whenIdle')),
      after(delay, fire) {
        const timer = { at: now() + delay, fire };
        host.timers.add(timer);
        return () => host.timers.delete(timer);
      },
    },
  };

  const host = {
    store: null,
    toasts: [],
    logs: [],
    // Never fired from here, since the app's JavaScript does not run between steps.
    timers: new Set(),
    calendar,
    values,
    databases: sqlite.files,

    state: () => host.store.getState(),

    savedToken: () => [...values.values()].join().match(/"selectionToken":"(.*?)"/)?.[1] ?? null,

    settled: () => host.store?.settled(),

    /** Launches the app, or brings it to the foreground. */
    async open() {
      if (!host.store) {
        await onLaunch?.();
        host.store = createBlockerStore(device);
      }
      host.store.actions.endVisit();
      await host.act('beginVisit');
    },

    /** Does what a tap does, and waits for all that follows from it. */
    async act(action, ...args) {
      const result = await host.store.actions[action](...args);
      await host.settled();
      return result;
    },

    /** From now on nothing that the app does has any effect. Follow it with `quit`. */
    kill() {
      killed = true;
    },

    async quit() {
      await host.settled();
      host.store = null;
      host.timers.clear();
      killed = false;
    },
  };
  return host;
}
