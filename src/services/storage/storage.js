import { withDeadline } from '../deadline';
import { rethrowAs } from '../problem';
import { createCache } from './cache';
import { createDatabase, DATABASE_PARTS } from './database';
import { readOldEvents } from './oldEvents';
import { createSettingsStore } from './settingsStore';

/** The records, across the settings, the database and the cache. Calls must not overlap. */
export function createStorage(device) {
  const cache = createCache(device);
  const database = createDatabase(device);
  const settingsStore = createSettingsStore(device.keyValueStore);
  let stored = {};
  let resetWanted = false;

  /** Screen Time goes first, so that no shield outlives the data. The settings go last: they note the reset. */
  async function finishReset() {
    await withDeadline(device.screenTime.clear());
    await cache.erase();
    await database.erase();
    await settingsStore.erase();
    resetWanted = false;
  }

  const loadSettings = () => settingsStore.load().catch(rethrowAs('settingsUnreadable'));

  async function loadSettingsAfterAnyReset() {
    const settings = resetWanted ? null : await loadSettings();
    if (settings) return settings;
    await finishReset().catch(rethrowAs('resetFailed'));
    return loadSettings();
  }

  /** Those of the given parts of the records that differ from what is stored. */
  const unsavedIn = (parts, names) =>
    Object.fromEntries(
      Object.entries(parts).filter(([name, part]) => names.includes(name) && part !== stored[name]),
    );

  return {
    cache,

    async load() {
      let settings = await loadSettingsAfterAnyReset();
      // Noted first, or after a restart the default hours would pass for the user's own.
      async function noteLostHours() {
        if (!settings.onboarded) return;
        settings = { ...settings, onboarded: false, hoursLost: true };
        await settingsStore.save(settings);
      }
      let events;
      async function keepOldEvents(version, db) {
        events = await readOldEvents(version, db, device.sqlite);
        await cache.save({ settings, events });
      }
      // Events can be read again, so no trouble with them stops an upgrade.
      const beforeMigrating = (version, db) =>
        version === 0 ? noteLostHours() : keepOldEvents(version, db).catch(device.logError);
      const entered = await database.load(beforeMigrating).catch(rethrowAs('databaseUnreadable'));
      stored = { ...entered, settings };
      return { ...stored, events };
    },

    /** Writes those of the given parts of the records that have changed. */
    async save(parts) {
      const entered = unsavedIn(parts, DATABASE_PARTS);
      if (Object.keys(entered).length > 0) await database.save(entered);
      stored = { ...stored, ...entered };

      const { settings } = unsavedIn(parts, ['settings']);
      if (settings) await settingsStore.save(settings);
      stored = { ...stored, ...(settings && { settings }) };
      if (parts.events) await cache.save(parts);
    },

    stored: () => stored,

    /** The next `load` that can, in this launch or a later one, erases everything first. */
    async beginReset() {
      resetWanted = true;
      // On a full disk the note fails, and erasing is what makes room.
      await settingsStore.noteReset().catch(device.logError);
    },

    /** Erases only the store that a failed `load` named in its problem. */
    async discard(problem) {
      if (problem === 'settingsUnreadable') await settingsStore.erase();
      if (problem === 'databaseUnreadable') await database.erase();
    },
  };
}
