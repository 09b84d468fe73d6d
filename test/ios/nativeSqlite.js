import initSqlJs from 'sql.js/dist/sql-wasm-inline';

/** Compiling it takes real time, which fake timers do not wait for. */
export const sqliteEngine = initSqlJs();

/** expo-sqlite's native module on real SQLite, with the refusals of SQLiteModule.swift. `files` is the disk. */
export function createNativeSqlite(files) {
  const connected = new WeakSet();

  class NativeDatabase {
    constructor(path) {
      this.path = path;
    }

    async initAsync() {
      const { Database } = await sqliteEngine;
      if (!files.has(this.path)) files.set(this.path, new Database());
      this.file = files.get(this.path);
      connected.add(this.file);
    }

    async execAsync(sql) {
      this.file.exec(sql);
    }

    async prepareAsync(statement, sql) {
      statement.prepared = this.file.prepare(sql);
    }

    async closeAsync() {
      connected.delete(this.file);
      this.file = null;
    }
  }

  class NativeStatement {
    async runAsync({ file }, values) {
      this.prepared.bind(Object.values(values));
      return { firstRowValues: (await this.stepAsync()) ?? [], changes: file.getRowsModified() };
    }

    async stepAsync() {
      return this.prepared.step() ? this.prepared.get() : null;
    }

    async getColumnNamesAsync() {
      return this.prepared.getColumnNames();
    }

    async finalizeAsync() {
      this.prepared.free();
    }
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/Documents/SQLite',
    ensureDatabasePathExistsAsync: async () => {},
    async deleteDatabaseAsync(path) {
      if (connected.has(files.get(path))) throw new Error('The database is open');
      if (!files.delete(path)) throw new Error('The database was not found');
    },
  };
}
