import Sqlite from 'better-sqlite3';

/** Real SQLite behind the calls of expo-sqlite that the app uses. `source` is a file, `:memory:` or a serialized database. */
export function openNodeSqlite(source = ':memory:') {
  const database = new Sqlite(source);
  const statements = new Map();
  const prepare = (text) => statements.get(text) ?? statements.set(text, database.prepare(text)).get(text);
  return {
    database,
    execAsync: async (text) => void database.exec(text),
    runAsync: async (text, values) => prepare(text).run(values),
    getAllAsync: async (text, values) => prepare(text).all(values),
    closeAsync: async () => void database.close(),
  };
}
