import pLimit from 'p-limit';
import { blockedAt, buildPlan, DAY, describeMoment, reviseOverride } from '../../engine';
import { applyPlan, hasWorkApps } from '../screenTime/applyPlan';
import { createDatabase } from '../storage/database';
import { withDeadline } from '../deadline';
import { Problem, rethrowAs } from '../problem';
import { scheduleOf } from './scheduleOf';
import { createSettingsStore } from '../storage/settingsStore';

const STALE_AFTER = 7 * DAY;

/** Differs between two snapshots exactly when going from one to the other needs Screen Time to act now. */
function shieldOf({ records: { settings }, plan }, now) {
  if (!settings.screenTimeAuthorized || !hasWorkApps(settings)) return null;
  return `${blockedAt(plan, now)} ${settings.selectionToken}`;
}

/**
 * The one path of every change: classify, build the plan, save, then apply through Screen Time.
 * Saving and applying each take one job at a time, in separate queues, so a hung call never holds up a save.
 *
 * `publish` receives what the screens show. `inBackground` takes work that nobody waits for.
 */
export function createPlanner(device, { publish, inBackground }) {
  const { clock, newId, screenTime } = device;
  const database = createDatabase(device);
  const settingsStore = createSettingsStore(device.keyValueStore);
  const saving = pLimit(1);
  const applying = pLimit(1);
  let current = null;
  let cancelTimer;

  function meaningOf(records, now) {
    const { entries, schedule } = scheduleOf(records, clock.zone());
    const [stored = null] = records.overrides;
    const override = reviseOverride(stored, schedule, now);
    return {
      records: override === stored ? records : { ...records, overrides: override ? [override] : [] },
      entries,
      schedule,
    };
  }

  function snapshotOf(records, now) {
    const meaning = meaningOf(records, now);
    return { ...meaning, plan: buildPlan(meaning.schedule, meaning.records.overrides[0], now) };
  }

  function show({ records, entries, schedule }, more) {
    const moment = describeMoment(schedule, records.overrides[0], clock.now());
    publish({ records, entries, moment, ...more });
    cancelTimer?.();
    cancelTimer = clock.after(moment.validUntil - moment.at, () => inBackground(restate()));
  }

  async function save(next, now) {
    await database.save({ ...next.records, transitions: next.plan }).catch(rethrowAs('saveFailed'));
    const settings = { ...next.records.settings, planBuiltAt: now };
    try {
      await settingsStore.save(settings);
      return { ...next, records: { ...next.records, settings } };
    } catch (cause) {
      if (next.records.settings !== current.records.settings) throw new Problem('saveFailed', { cause });
      // The edit itself is in the database; only the time of the build is missing.
      inBackground(Promise.reject(new Problem('storageTrouble', { cause })));
      return next;
    }
  }

  function adopt(next, now) {
    const { planBuiltAt } = current.records.settings;
    if (planBuiltAt !== null && now - planBuiltAt > STALE_AFTER) publish({ stale: true });
    const flips = shieldOf(next, now) !== shieldOf(current, now);
    current = next;
    show(next, flips && { enforcement: 'applying' });
    inBackground(applying(() => next === current && apply(next)));
  }

  async function apply(snapshot) {
    const { enforcement, learned } = await applyPlan(device, snapshot);
    if (snapshot === current) publish({ enforcement });
    if (!learned) return;
    const { selectionToken } = snapshot.records.settings;
    inBackground(restate((settings) => settings.selectionToken === selectionToken && learned));
    if (learned.selectionToken === null) publish({ selectionLost: true });
  }

  /** Rebuilds with what was observed about the settings. That holds even if it cannot be saved. */
  const restate = (observe) =>
    saving(async () => {
      if (!current) return;
      const { records } = current;
      const now = clock.now();
      const settings = { ...records.settings, ...observe?.(records.settings) };
      let next = snapshotOf({ ...records, settings }, now);
      try {
        next = await save(next, now).catch((cause) =>
          Promise.reject(new Problem('storageTrouble', { cause })),
        );
      } finally {
        adopt(next, now);
      }
    });

  async function load() {
    try {
      const [settings, lists] = [await settingsStore.load(), await database.load()];
      current = snapshotOf({ ...lists, settings }, clock.now());
      show(current, { loadProblem: null });
    } catch (error) {
      current = null;
      publish({ loadProblem: error instanceof Problem ? error.code : 'loadFailed' });
    }
  }

  return {
    records: () => current?.records,
    restate,

    /** Shows the present from what is stored, asking neither calendars nor Screen Time. */
    showPresent: () => saving(() => (current ? show(meaningOf(current.records, clock.now())) : load())),

    /** Resolves once the change is saved. If it rejects, nothing has changed. */
    edit: (change) =>
      saving(async () => {
        if (!current) throw new Problem('loadFailed');
        const now = clock.now();
        const { schedule } = scheduleOf(current.records, clock.zone());
        const changes = change(current.records, { now, schedule, newId });
        if (changes) adopt(await save(snapshotOf({ ...current.records, ...changes }, now), now), now);
      }),

    /** Screen Time goes first, so that no shield outlives the data that would lift it. */
    reset: () =>
      saving(async () => {
        try {
          await applying(() => withDeadline(screenTime.clear()));
          await settingsStore.erase();
          await database.erase();
        } finally {
          await load();
        }
      }).catch(rethrowAs('resetFailed')),
  };
}
