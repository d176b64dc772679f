import * as accountsAndRecords from './001-accounts-and-records.js';

/** Run in the order of their names. Never change one that has been released: add the next. */
export const MIGRATIONS = { '001-accounts-and-records': accountsAndRecords };
