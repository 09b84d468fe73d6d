import { INITIAL_SETTINGS } from '../../constants/initialRecords';
import { Problem } from '../problem';

const KEY = 'work-blocker.settings';

/** Entry n takes the settings from version n + 1 to n + 2. A setting that is only added needs none. */
const MIGRATIONS = [
  ({ selectionNeedsCheck, calendarAuthorized, ...unchanged }) => ({
    ...unchanged,
    selectionTrouble: selectionNeedsCheck ? 'doubted' : null,
    calendarAccess: calendarAuthorized ? 'granted' : 'undetermined',
  }),
];
const VERSION = MIGRATIONS.length + 1;

const hasItsType = ([name, value]) =>
  (INITIAL_SETTINGS[name] ?? null) === null ||
  (value !== null && typeof value === typeof INITIAL_SETTINGS[name]);

function upgraded(version, stored) {
  if (version > VERSION) throw new Problem('newerData');
  const isWhole = version >= 1 && 'onboarded' in stored && Object.entries(stored).every(hasItsType);
  if (!isWhole) throw new Error('The settings are damaged');
  const settings = MIGRATIONS.slice(version - 1).reduce((older, migrate) => migrate(older), stored);
  return { ...INITIAL_SETTINGS, ...settings };
}

/** The settings, as one AsyncStorage value so that a write is all or nothing. */
export function createSettingsStore(keyValueStore) {
  const write = (fields) => keyValueStore.setItem(KEY, JSON.stringify({ version: VERSION, ...fields }));
  return {
    /** Null if a reset was begun and has not finished. */
    async load() {
      const text = await keyValueStore.getItem(KEY);
      if (text === null) return INITIAL_SETTINGS;
      const { version, settings, resetting } = JSON.parse(text);
      return resetting ? null : upgraded(version, settings);
    },
    save: (settings) => write({ settings }),
    noteReset: () => write({ resetting: true }),
    // Unlike `removeItem`, this also works when AsyncStorage cannot read its manifest.
    erase: () => keyValueStore.clear(),
  };
}
