import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { calendarsInUse } from '../../constants/calendarRoles';
import { DAY, describeMoment, daysAhead, reviseOverride } from '../../engine';
import { Problem, rethrowAs } from '../problem';
import { createEnforcer } from '../screenTime/enforcer';
import { createStorage } from '../storage/storage';
import { createInterpreter } from './interpreter';

const STALE_AFTER = 7 * DAY;

/** What the shield should be in a snapshot. Screen Time has to confirm each change of it. */
const wantedShield = ({ records: { settings }, moment }) => [
  settings.selectionToken,
  settings.selectionTrouble,
  settings.onboarded,
  moment.blocked,
];

/** A calendar has neither stored events nor the outcome of a read. A plan without it could block a shift. */
const awaitsEvents = ({ settings, events }) =>
  events !== undefined && calendarsInUse(settings).some(({ id }) => events[id] === undefined);

/**
 * The one path of every change: interpret the records, save them, show them, then enforce the plan.
 * Changes take turns. Enforcing runs beside them, so a hung Screen Time call holds none up.
 *
 * A change is `(records, { now, schedule, newId }) => the parts of the records that it replaces`.
 * `publish` receives what the screens show, and `inBackground` the work that nobody waits for.
 */
export function createPlanner(device, { publish, inBackground }) {
  const { clock, newId, logError } = device;
  const storage = createStorage(device);
  const interpreter = createInterpreter(device, storage.cache);
  const enforcer = createEnforcer(device, publish);
  const inTurn = pLimit(1);
  // The newest snapshot: `{ records, entries, schedule, namesOnHome, moment }`. Null while the records cannot be read.
  let current = null;
  let enforcing = null;
  let cancelTimer = null;

  async function load() {
    try {
      const records = await storage.load();
      const digest = await interpreter.loadDigest(records);
      current = snapshotOf(digest ? records : await interpreter.withEvents(records), digest);
    } catch (error) {
      logError(error);
      publish({ loadProblem: error instanceof Problem ? error.code : 'databaseUnreadable' });
    }
  }

  async function loadEvents() {
    if (!current) return;
    const records = await interpreter.withEvents(current.records);
    if (isEqual(records.events, current.records.events)) return;
    const meaning = interpreter.interpret(records);
    const isAsInDigest = current.entries === null && isEqual(meaning.schedule, current.schedule);
    if (!isAsInDigest) return rebuild(records);
    current = { ...current, ...meaning, records };
    publish(current);
  }

  /** Until the events are loaded, the digest gives the meaning of the records, and the entries are absent. */
  function snapshotOf(records, digest) {
    const meaning = records.events ? interpreter.interpret(records) : digest;
    const { entries = null, schedule, namesOnHome } = meaning;
    const now = clock.now();
    const override = reviseOverride(records.override, awaitsEvents(records) ? null : schedule, now);
    const moment = describeMoment(schedule, override, now);
    return { records: { ...records, override }, entries, schedule, namesOnHome, moment };
  }

  async function rebuild(records) {
    const { planBuiltAt, selectionToken } = current.records.settings;
    if (planBuiltAt !== null && clock.now() - planBuiltAt > STALE_AFTER) publish({ stale: true });

    const snapshot = await save(snapshotOf(records, current));
    show(snapshot);
    enforce(snapshot, { hasNewToken: records.settings.selectionToken !== selectionToken });
    inBackground(clock.whenIdle().then(() => inTurn(saveDigest)));
  }

  const saveDigest = () => current && interpreter.saveDigest(current).catch(logError);

  /** Gives the snapshot with the time of this build, or as it was if it could not be saved. */
  async function save(snapshot) {
    const settings = { ...snapshot.records.settings, planBuiltAt: clock.now() };
    const records = { ...snapshot.records, settings };
    try {
      await storage.save(records);
      publish({ unsaved: null });
      return { ...snapshot, records };
    } catch (error) {
      logError(error);
      publish({ unsaved: isEqual(records.override, storage.stored().override) ? 'other' : 'override' });
      return snapshot;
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
    const { settings, override } = snapshot.records;
    // The last good plan stays with Screen Time until lost hours are confirmed, or a missing calendar is read.
    const isIncomplete = settings.hoursLost || (awaitsEvents(snapshot.records) && !override);
    if (isIncomplete && !hasNewToken && settings.selectionToken !== null) return;
    // Activities that are gone are the only sign of a void token, so they stay gone until the doubt is stored.
    const fromNothing = hasNewToken || storage.stored().settings.selectionTrouble === 'doubted';
    enforcing = enforcer.enforce(snapshot, { fromNothing, learn });
    inBackground(enforcing);
  }

  /** What Screen Time shows about access and the selection goes round once more, as a change. */
  function learn(settings, isNewest) {
    return inTurn(() => isNewest() && rebuild({ ...current.records, settings }));
  }

  async function refresh() {
    if (!current) await load();
    if (current) await rebuild(current.records);
  }

  /** Resolves once Screen Time has answered for the newest plan. */
  async function whenEnforced() {
    const awaited = enforcing;
    await awaited;
    if (await inTurn(() => enforcing !== awaited)) await whenEnforced();
  }

  function changesBy(change) {
    if (!current) throw new Problem('notLoaded');
    return change(current.records, { now: clock.now(), schedule: current.schedule, newId });
  }

  return {
    snapshot: () => current,
    refresh: () => inTurn(refresh),
    whenEnforced,
    withdrawClaim: enforcer.withdraw,
    unblock: enforcer.unblock,
    loadEvents: () => inTurn(loadEvents),

    /** For what the user enters. If it cannot be saved it rejects, and nothing has changed. */
    changeOrRefuse: (change) =>
      inTurn(async () => {
        await loadEvents();
        const changes = changesBy(change);
        await storage.save(changes).catch(rethrowAs('saveFailed'));
        await rebuild({ ...current.records, ...changes });
      }),

    /** For overrides, access and calendar reads. It waits for no event. */
    changeEvenIfUnsaved: (change) => inTurn(() => rebuild({ ...current?.records, ...changesBy(change) })),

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
