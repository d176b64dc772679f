// Finds the table in a sheet's rows: where its header is, and which rows are data.
import { isHeading, looksLikeDetail } from './headings.js';
import { checkRows } from './refusals.js';

export const LINES_ABOVE_HEADER = 30;

const filled = (cells) => cells.filter((cell) => cell.trim());
export const isBlankRow = (cells) => !cells.some((cell) => cell.trim());

/** The `index` of the row with the most known headings, and how many it has as `score`, which is 0 if no row is a header. */
export function findHeader(rowsOfCells) {
  const rows = rowsOfCells.map(filled);
  const widest = Math.max(...rows.map((cells) => cells.length));
  let best = { index: -1, score: 0 };
  rows.forEach((cells, index) => {
    const score = cells.some(looksLikeDetail) ? 0 : cells.filter(isHeading).length;
    // One known word may also be a title, or a company that is called Position.
    const isFirstOfItsWidth = rows.findIndex((other) => other.length * 2 > widest) === index;
    const isOverOneColumn = rows.slice(index + 1).every((other) => other.length <= 1);
    if (score > best.score && (score > 1 || isFirstOfItsWidth || isOverOneColumn)) best = { index, score };
  });
  return best;
}

/**
 * Gives `headers` ('' for a column without one), the data `rows`, the lines `above` the header, and `isHeaderKnown`.
 * Where it is not, `startsWithHeader` says whether the first row is one.
 */
export function tableOf(sheetRows, startsWithHeader) {
  const all = sheetRows.filter(({ cells }) => !isBlankRow(cells));
  const found = findHeader(all.slice(0, LINES_ABOVE_HEADER).map(({ cells }) => cells));
  // One known word among several may be a value, such as "Mobile" or "Supplier".
  const cellsFound = filled(all[found.index]?.cells ?? []);
  const isHeaderKnown = found.score > 1 || (found.score === 1 && (cellsFound.length === 1 || isHeading(cellsFound[0])));
  const isHeaderLikely = found.score > 0 && !cellsFound.some((cell) => /\d/.test(cell));
  const at = isHeaderKnown || (startsWithHeader ?? isHeaderLikely) ? Math.max(found.index, 0) : -1;
  const named = all[at]?.cells.map((cell) => cell.replace(/\s+/g, ' ').trim()) ?? [];
  // A list that was printed or pieced together repeats its header.
  const isHeaderAgain = (cells) => at >= 0 && named.every((header, index) => header === (cells[index] ?? '').trim());
  const rows = all.slice(at + 1).filter(({ cells }) => !isHeaderAgain(cells));
  // Or gives it in a second language.
  const second = filled(rows[0]?.cells ?? []);
  if (at >= 0 && second.length > 1 && second.every(isHeading)) rows.shift();
  checkRows(rows.length);
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), named.length);
  return {
    headers: Array.from({ length: width }, (_none, index) => named[index] ?? ''),
    headerWidth: at >= 0 ? named.length : width,
    rows,
    above: all.slice(0, Math.max(at, 0)).map(({ cells }) => filled(cells).join(' ')),
    isHeaderKnown,
    hasHeader: at >= 0,
  };
}
