// Answers each `{ file, text, values }`, in order. Without `values`, the text may hold several statements and gives no rows.
import { Mutex } from 'async-mutex';
import { openFiles } from './files.js';
import { loadSqlite, SQLite } from './waSqlite.js';

const SETTINGS =
  'PRAGMA journal_mode = TRUNCATE; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY';
const FILE_FAULTS = [SQLite.SQLITE_IOERR, SQLite.SQLITE_CANTOPEN];

const loading = loadSqlite();
const statements = new Map();
const turns = new Mutex();
let sqlite;
let database;

async function open(file) {
  const module = await loading;
  sqlite = SQLite.Factory(module);
  sqlite.vfs_register(await openFiles(module), true);
  const opened = await sqlite.open_v2(file);
  await sqlite.exec(opened, SETTINGS);
  return opened;
}

async function prepare(text) {
  for await (const statement of sqlite.statements(database, text, { unscoped: true })) {
    statements.set(text, statement);
    return statement;
  }
  throw new Error('There is no statement in this text.');
}

// Left as a number, a whole one past 32 bits would be bound as a float.
const toBound = (value) => (Number.isInteger(value) ? BigInt(value) : value);

const readCell = (statement, index) =>
  sqlite.column_type(statement, index) === SQLite.SQLITE_INTEGER
    ? sqlite.column_int_safe(statement, index)
    : sqlite.column(statement, index);

async function query(text, values) {
  const statement = statements.get(text) ?? (await prepare(text));
  const rows = [];
  let names;
  try {
    sqlite.bind_collection(statement, values.map(toBound));
    while ((await sqlite.step(statement)) === SQLite.SQLITE_ROW) {
      names ??= sqlite.column_names(statement);
      rows.push(Object.fromEntries(names.map((name, index) => [name, readCell(statement, index)])));
    }
    return rows;
  } finally {
    // A reset repeats the step's error.
    await sqlite.reset(statement).catch(() => {});
    sqlite.clear_bindings(statement);
  }
}

async function answer({ file, text, values }) {
  try {
    database ??= await open(file);
    return { rows: values ? await query(text, values) : void (await sqlite.exec(database, text)) };
  } catch (error) {
    // Any error but SQLite's own was thrown through the middle of its code, whose state can then not be trusted.
    const isBroken = !database || !(error instanceof SQLite.SQLiteError) || FILE_FAULTS.includes(error.code & 0xff);
    return { fault: { name: error.name, message: error.message, isOpening: !database }, isBroken };
  }
}

self.onmessage = ({ data }) => turns.runExclusive(async () => self.postMessage(await answer(data)));
// The library does not wait for its own clean-up after a fault, which meets again the fault that was just reported.
self.onunhandledrejection = (event) => event.preventDefault();
