import { openDatabaseAsync } from 'expo-sqlite';

/** Gives a function that opens the database file. A phone has nothing to get ready before that. */
export const prepareSqlite = (file) => () => openDatabaseAsync(file);
