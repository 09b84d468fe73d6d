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

  return {
    cache,

    async load() {
      let settings = await loadSettingsAfterAnyReset();
      let events;
      async function beforeMigrating(version, db) {
        if (version > 0) {
          // Events can be read again, so no trouble with them stops an upgrade.
          events = await readOldEvents(version, db, device.sqlite).catch(device.logError);
          if (events) await cache.save({ settings, events }).catch(device.logError);
        } else if (settings.onboarded) {
          // Noted first, or after a restart the default hours would pass for the user's own.
          settings = { ...settings, onboarded: false, hoursLost: true };
          await settingsStore.save(settings);
        }
      }
      const entered = await database.load(beforeMigrating).catch(rethrowAs('databaseUnreadable'));
      stored = { ...entered, settings };
      return { ...stored, events };
    },

    /** Writes those of the given parts of the records that have changed. */
    async save(parts) {
      const isNew = (name) => name in parts && parts[name] !== stored[name];
      const entered = Object.fromEntries(DATABASE_PARTS.filter(isNew).map((name) => [name, parts[name]]));
      if (DATABASE_PARTS.some(isNew)) await database.save(entered, stored);
      stored = { ...stored, ...entered };
      if (isNew('settings')) await settingsStore.save(parts.settings);
      stored.settings = parts.settings ?? stored.settings;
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
