/** One SQLite file, opened on first use. */
export function createSqliteFile(sqlite, name, folder) {
  let connection;
  const open = async () => (connection ??= await sqlite.openDatabaseAsync(name, {}, folder));

  return {
    open,

    /** Deletes the file itself, which also works when it is damaged. */
    async erase() {
      // Opening creates it: expo-sqlite refuses to delete a file that is missing.
      const db = await open();
      connection = undefined;
      await db.closeAsync();
      await sqlite.deleteDatabaseAsync(name, folder);
    },
  };
}
