// Rows cross to and from SQLite as one JSON value, since one by one is slow with hundreds of them.

const withBooleans = (column, value) => (['enabled', 'hidden'].includes(column) ? value === 1 : value);

/** The leading rows that `before` also has stay where they are, so adding one to hundreds writes one. */
export async function replaceRows(db, table, columns, rows, before = []) {
  const names = columns.map((column) => `"${column}"`);
  const values = columns.map((_, index) => `value ->> ${index}`);
  const kept = [...rows, null].findIndex((row, index) => row !== before[index]);
  await db.execAsync(
    `DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table} ORDER BY rowid LIMIT -1 OFFSET ${kept})`,
  );
  await db.runAsync(
    `INSERT INTO ${table} (${names}) SELECT ${values} FROM json_each(?)`,
    JSON.stringify(rows.slice(kept).map((row) => columns.map((column) => row[column]))),
  );
}

/** Reads the tables of `{ table: columns }` with one query, and gives `{ table: rows }`. */
export async function readTables(db, columnsByTable) {
  const selections = Object.entries(columnsByTable).map(([table, columns]) => {
    const fields = columns.map((column) => `'${column}', ordered."${column}"`);
    return `(SELECT json_group_array(json_object(${fields}))
             FROM (SELECT * FROM ${table} ORDER BY rowid) AS ordered) AS ${table}`;
  });
  const texts = await db.getFirstAsync(`SELECT ${selections}`);
  return Object.fromEntries(
    Object.keys(texts).map((table) => [table, JSON.parse(texts[table], withBooleans)]),
  );
}
