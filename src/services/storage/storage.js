import { withDeadline } from '../deadline';
import { rethrowAs } from '../problem';
import { createDatabase } from './database';
import { createSettingsStore } from './settingsStore';
import { createUpgrade } from './upgrade';

/** The records, across the settings and the database. Calls must not overlap. */
export function createStorage(device) {
  const database = createDatabase(device);
  const upgrade = createUpgrade(device, database);
  const settingsStore = createSettingsStore(device.keyValueStore);
  let stored = {};
  let resetWanted = false;

  const eraseDatabase = () => upgrade.eraseOldFiles().then(database.erase);

  /** Screen Time goes first, so that no shield outlives the data. The settings go last: they note the reset. */
  async function finishReset() {
    await withDeadline(device.screenTime.clear());
    await eraseDatabase();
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
    /** The records. Only during an upgrade do they come with events. */
    async load() {
      let settings = await loadSettingsAfterAnyReset();
      // Noted first, or after a restart the default hours would pass for the user's own.
      async function noteLostHours() {
        if (!settings.onboarded) return;
        settings = { ...settings, onboarded: false, hoursLost: true };
        await settingsStore.save(settings);
      }
      const loaded = await database.load(noteLostHours).catch(rethrowAs('databaseUnreadable'));
      stored = { ...loaded.records, settings };
      return { ...stored, events: await upgrade.loadOldEvents(loaded.upgradingFrom, stored) };
    },

    async saveDatabase(records) {
      await database.save(records, stored);
      stored = { ...records, settings: stored.settings };
      await upgrade.finish(records).catch(device.logError);
    },

    async saveSettings({ settings }) {
      await settingsStore.save(settings);
      stored = { ...stored, settings };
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
      if (problem === 'databaseUnreadable') await eraseDatabase();
    },
  };
}
