import { INITIAL_SETTINGS } from '../../constants/initialRecords';
import { Problem } from '../problem';

const KEY = 'work-blocker.settings';
const VERSION = 1;

/** The settings, as one AsyncStorage value so that a write is all or nothing. */
export const createSettingsStore = (keyValueStore) => ({
  async load() {
    const text = await keyValueStore.getItem(KEY);
    if (text === null) return INITIAL_SETTINGS;
    const { version, settings } = JSON.parse(text);
    if (version > VERSION) throw new Problem('newerData');
    if (version !== VERSION || Object.keys(INITIAL_SETTINGS).some((name) => !(name in settings))) {
      throw new Problem('loadFailed');
    }
    return settings;
  },
  save: (settings) => keyValueStore.setItem(KEY, JSON.stringify({ version: VERSION, settings })),
  erase: () => keyValueStore.removeItem(KEY),
});
