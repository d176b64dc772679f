// Actions that several slices answer to.
import { createAction } from '@reduxjs/toolkit';

/** A commit in the local database: see `createAccount`. */
export const committed = createAction('database/committed');

/** More of the account is in memory: see `loaded`. */
export const entitiesLoaded = createAction('database/entitiesLoaded');

export const accountOpened = createAction('session/accountOpened');
export const accountClosed = createAction('session/accountClosed');
