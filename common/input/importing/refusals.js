import { LIMITS } from '../../limits.js';

/** A file that cannot be imported. The message is fit to show, and says what to do. */
export class ImportRefusal extends Error {}

const MOST_COLUMNS = 500;

export function checkBytes(count, when = '') {
  if (count <= LIMITS.importBytes) return;
  throw new ImportRefusal(`This file is larger than ${LIMITS.importBytes / 1e6} MB${when}. Split it, and import the parts.`);
}

export function checkRows(count) {
  if (count <= LIMITS.importRows) return;
  throw new ImportRefusal(
    `This file has more than ${LIMITS.importRows.toLocaleString('en')} rows. Split it, and import the parts.`,
  );
}

export function checkColumns(count) {
  if (count > MOST_COLUMNS)
    throw new ImportRefusal(`This file has more than ${MOST_COLUMNS} columns. Remove some, and try again.`);
}
