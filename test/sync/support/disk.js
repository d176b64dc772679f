// A phone's database, which a test can read, back up and put back without the app's help.
import { openNodeSqlite } from '#test/support/nodeSqlite.js';

export function openDisk(source) {
  const disk = openNodeSqlite(source);
  const statements = new Map();
  const prepare = (text) => statements.get(text) ?? statements.set(text, disk.database.prepare(text)).get(text);
  disk.database.pragma('temp_store = memory');
  return { ...disk, prepare, query: (text, ...values) => prepare(text).all(values) };
}

// SQLite's own table of counters comes last, as the inserts before it write there.
const tableNames = (disk) =>
  disk.query("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name = 'sqlite_sequence'").map(({ name }) => name);

export const copyTables = (disk) =>
  Object.fromEntries(tableNames(disk).map((name) => [name, disk.query(`SELECT * FROM ${name} ORDER BY rowid`)]));

export function replaceTables(disk, tables) {
  const names = tableNames(disk);
  for (const name of names) disk.prepare(`DELETE FROM ${name}`).run();
  for (const name of names) {
    if (name === 'sqlite_sequence') disk.prepare('DELETE FROM sqlite_sequence').run();
    for (const row of tables[name] ?? []) {
      const values = Object.values(row);
      disk.prepare(`INSERT INTO ${name} VALUES (${values.map(() => '?')})`).run(values);
    }
  }
}
