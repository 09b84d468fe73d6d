import * as sqlite from 'expo-sqlite';
import memoizeOne from 'memoize-one';
import { systemTimers } from '../../src/systemTimers';

const TRIES = 100;

/** Rejects while another worker holds one of the files. A writer that is aborted changes nothing. */
async function touchFiles() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const files = [];
  for await (const file of folder.values()) files.push(file);
  const touches = files.map(async (file) => (await file.createWritable()).abort());
  // No writer may still be open when SQLite asks for its file.
  await Promise.allSettled(touches);
  await Promise.all(touches);
}

// After a reload, the last page's worker can hold the files for a moment, and expo-sqlite tries only once.
const whenReleased = memoizeOne(async () => {
  for (let tries = 0; tries < TRIES; tries += 1) {
    const error = await touchFiles().catch((caught) => caught);
    if (error?.name !== 'NoModificationAllowedError') return;
    await systemTimers.sleep(50);
  }
});

export const browserSqlite = {
  openDatabaseAsync: (name) => whenReleased().then(() => sqlite.openDatabaseAsync(name)),
  deleteDatabaseAsync: sqlite.deleteDatabaseAsync,
};
