import * as accountsAndRecords from './001-accounts-and-records.js';
import * as cardHandles from './002-card-handles.js';
import * as sharedServer from './003-shared-server.js';

/** Run in the order of their names. Never change one that has been released: add the next. */
export const MIGRATIONS = {
  '001-accounts-and-records': accountsAndRecords,
  '002-card-handles': cardHandles,
  '003-shared-server': sharedServer,
};
