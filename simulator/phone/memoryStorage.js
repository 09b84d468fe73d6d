import initSqlJs from 'sql.js';

/** The part of expo-sqlite that the app calls, on real SQLite. `files` outlives the app, like a disk. */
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
    async openDatabaseAsync(name) {
      await beforeCall(`sqlite ${name} open`);
      const { Database } = await initSqlJs();
      if (!files.has(name)) files.set(name, new Database());
      return connect(files.get(name), name);
    },
    async deleteDatabaseAsync(name) {
      await beforeCall(`sqlite ${name} delete`);
      files.get(name)?.close();
      files.delete(name);
    },
  };
}

/** The part of AsyncStorage that the app calls. */
export const keyValueStoreOver = (values) => ({
  getItem: (key) => values.get(key) ?? null,
  setItem: (key, value) => void values.set(key, value),
  removeItem: (key) => void values.delete(key),
});
