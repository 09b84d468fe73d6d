import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { DAY, describeMoment, daysAhead, reviseOverride } from '../../engine';
import { Problem, rethrowAs } from '../problem';
import { createEnforcer } from '../screenTime/enforcer';
import { createStorage } from '../storage/storage';
import { changeSettings } from './edits';
import { createInterpreter } from './interpreter';

const STALE_AFTER = 7 * DAY;

/** What the shield should be in a snapshot. Screen Time has to confirm each change of it. */
const wantedShield = ({ records: { settings }, moment }) => [
  settings.selectionToken,
  settings.selectionTrouble,
  settings.onboarded,
  moment?.blocked,
];

/**
 * The one path of every change in edits.js: interpret the records, save them, show them, then enforce the plan.
 * Changes take turns. Enforcing runs beside them, so a hung Screen Time call holds none up.
 * `publish` receives what the screens show, and `inBackground` the work that nobody waits for.
 */
export function createPlanner(device, { publish, inBackground }) {
  const { clock, newId, logError } = device;
  const storage = createStorage(device);
  const interpret = createInterpreter(device);
  const enforcer = createEnforcer(device, publish);
  const inTurn = pLimit(1);
  // The newest snapshot: `{ records, entries, findings, schedule, moment }`. Null while the records cannot be read.
  let current = null;
  let enforcing = null;
  let cancelTimer = null;

  async function load() {
    try {
      current = interpret(await storage.load());
    } catch (error) {
      logError(error);
      publish({ loadProblem: error instanceof Problem ? error.code : 'databaseUnreadable' });
    }
  }

  function snapshotAfter(change) {
    if (!current) throw new Problem('notLoaded');
    const now = clock.now();
    const changes = change(current.records, { now, schedule: current.schedule, newId });
    const { records, schedule, ...rest } = interpret({ ...current.records, ...changes });
    const override = reviseOverride(records.override, { before: current.schedule, schedule }, now);
    const moment = describeMoment(schedule, override, now);
    return { ...rest, records: { ...records, override }, schedule, moment };
  }

  async function rebuild(next) {
    const { planBuiltAt, selectionToken } = current.records.settings;
    if (planBuiltAt !== null && clock.now() - planBuiltAt > STALE_AFTER) publish({ stale: true });

    const snapshot = await save(next);
    show(snapshot);
    enforce(snapshot, { hasNewToken: snapshot.records.settings.selectionToken !== selectionToken });
  }

  /** Gives the snapshot with the time of this build, or else with what is `unsaved`. */
  async function save(snapshot) {
    const settings = { ...snapshot.records.settings, planBuiltAt: clock.now() };
    const records = { ...snapshot.records, settings };
    try {
      await storage.saveDatabase(records);
      await storage.saveSettings(records);
      return { ...snapshot, records, unsaved: null };
    } catch (error) {
      logError(error);
      const hasSavedOverride = isEqual(records.override, storage.stored().override);
      return { ...snapshot, unsaved: hasSavedOverride ? 'other' : 'override' };
    }
  }

  function show(snapshot) {
    const { records, schedule, moment } = snapshot;
    if (!isEqual(wantedShield(snapshot), wantedShield(current))) enforcer.withdraw();
    current = snapshot;
    publish({ ...snapshot, days: daysAhead(schedule, records.override, moment.at), loadProblem: null });
    cancelTimer?.();
    cancelTimer = clock.after(moment.validUntil - clock.now(), () => inBackground(inTurn(refresh)));
  }

  function enforce(snapshot, { hasNewToken }) {
    const { settings } = snapshot.records;
    // The last good plan stays with Screen Time until lost hours are confirmed.
    if (settings.hoursLost && !hasNewToken && settings.selectionToken !== null) return;
    // Activities that are gone are the only sign of a void token, so they stay gone until the doubt is stored.
    const fromNothing = hasNewToken || storage.stored().settings.selectionTrouble === 'doubted';
    enforcing = enforcer.enforce(snapshot, { fromNothing, learn });
    inBackground(enforcing);
  }

  /** What Screen Time shows about access and the selection goes round once more, as a change. */
  function learn(learnt, isNewest) {
    return inTurn(() => isNewest() && rebuild(snapshotAfter(changeSettings(learnt))));
  }

  async function refresh() {
    if (!current) await load();
    if (current) await rebuild(snapshotAfter(() => ({})));
  }

  /** Resolves once Screen Time has answered for the newest plan. */
  async function whenEnforced() {
    const awaited = enforcing;
    await awaited;
    if (await inTurn(() => enforcing !== awaited)) await whenEnforced();
  }

  return {
    snapshot: () => current,
    refresh: () => inTurn(refresh),
    whenEnforced,
    withdrawClaim: enforcer.withdraw,
    unblock: enforcer.unblock,

    /** For what the user enters. If it cannot be saved it rejects, and nothing has changed. */
    changeOrRefuse: (change) =>
      inTurn(async () => {
        const next = snapshotAfter(change);
        // One write decides an edit. If new settings also change the findings, the rebuild saves those.
        const isToSettings = next.records.settings !== current.records.settings;
        const write = isToSettings ? storage.saveSettings : storage.saveDatabase;
        await write(next.records).catch(rethrowAs('saveFailed'));
        await rebuild(next);
      }),

    /** For overrides and Screen Time access. */
    changeEvenIfUnsaved: (change) => inTurn(() => rebuild(snapshotAfter(change))),

    /** The same for a calendar read. Most bring only titles, which are shown, and neither saved nor enforced. */
    takeInRead: (change) =>
      inTurn(async () => {
        const next = snapshotAfter(change);
        const records = { ...current.records, events: next.records.events };
        if (!isEqual(records, next.records)) return rebuild(next);
        current = { ...current, records, entries: next.entries };
        publish(current);
      }),

    reset: () =>
      inTurn(async () => {
        current = null;
        cancelTimer?.();
        enforcer.withdraw();
        await storage.beginReset();
        await refresh();
      }),

    /** Gives up the store that `problem` names as unreadable, and keeps the other. */
    discard: (problem) =>
      inTurn(async () => {
        if (!current) await storage.discard(problem).catch(rethrowAs('discardFailed'));
        await refresh();
      }),
  };
}
