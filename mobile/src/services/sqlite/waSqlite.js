// The SQLite that expo-sqlite ships for browsers. The package does not export these parts by name.
import createModule from '../../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.js';
import wasmAddress from '../../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm';

export { AccessHandlePoolVFS } from '../../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS.js';
export * as SQLite from '../../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api.js';

export const loadSqlite = () => createModule({ locateFile: () => wasmAddress });
