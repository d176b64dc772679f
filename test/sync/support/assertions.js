import assert from 'node:assert/strict';

/** The record has these fields, whatever else it has. */
export const assertHolds = (record, fields) => assert.deepEqual(record, { ...record, ...fields });
