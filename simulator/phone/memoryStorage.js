import initSqlJs from 'sql.js';

const pathOf = (name, folder) => (folder ? `${folder}/${name}` : name);

/**
 * The part of expo-sqlite that the app calls, on real SQLite. `files` outlives the app, like a disk.
 * It has a file of the default folder, which backups include, under its bare name.
 */
export function createMemorySqlite(beforeCall) {
  const files = new Map();

  function connect(file, name) {
    async function query(sql, ...parameters) {
      await beforeCall(`sqlite ${name} ${sql}`);
      const statement = file.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    }

    async function execAsync(sql) {
      await beforeCall(`sqlite ${name} ${sql}`);
      file.exec(sql);
    }

    return {
      execAsync,
      runAsync: query,
      getFirstAsync: async (...args) => (await query(...args))[0] ?? null,
      closeAsync: () => beforeCall(`sqlite ${name} close`),
      async withTransactionAsync(task) {
        await execAsync('BEGIN');
        try {
          await task();
          await execAsync('COMMIT');
        } catch (error) {
          file.exec('ROLLBACK');
          throw error;
        }
      },
    };
  }

  return {
    files,
    async openDatabaseAsync(fileName, _options, folder) {
      const name = pathOf(fileName, folder);
      await beforeCall(`sqlite ${name} open`);
      const { Database } = await initSqlJs();
      if (!files.has(name)) files.set(name, new Database());
      return connect(files.get(name), name);
    },
    async deleteDatabaseAsync(fileName, folder) {
      const name = pathOf(fileName, folder);
      await beforeCall(`sqlite ${name} delete`);
      if (!files.has(name)) throw new Error('The database was not found');
      files.get(name).close();
      files.delete(name);
    },
  };
}

/** The part of AsyncStorage that the app calls. Its `clear` has a longer name, since Screen Time has one too. */
export const keyValueStoreOver = (values) => ({
  getItem: (key) => values.get(key) ?? null,
  setItem: (key, value) => void values.set(key, value),
  clearStorage: () => values.clear(),
});
