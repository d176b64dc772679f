import Papa from 'papaparse';
import { checkColumns, checkRows, ImportRefusal } from './refusals.js';
import { findHeader, isBlankRow, LINES_ABOVE_HEADER } from './table.js';

const DELIMITERS = ['\t', ';', ',', '|'];

/** The one that gives the best header. Papa's own guess is misled by a title, so it decides only where there is no header. */
function delimiterOf(text) {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, 100_000), { delimiter, preview: LINES_ABOVE_HEADER });
    return findHeader(data).score;
  });
  const best = Math.max(...scores);
  if (best) return scores.every((score) => score === best) ? null : DELIMITERS[scores.indexOf(best)];
  // Commas in a plain list of names, as in "Minghui Co., Ltd.", part nothing.
  const { meta, errors } = Papa.parse(text, { delimitersToGuess: DELIMITERS, preview: 10, skipEmptyLines: 'greedy' });
  return errors.some(({ type }) => type === 'Delimiter') ? null : meta.delimiter;
}

/** The rows of CSV or TSV text, as `{ line, cells }`. Empty rows are left out, but counted in `line`. */
export function readDelimited(written) {
  const text = written.replace(/\r*\n|\r/g, '\n');
  const rows = [];
  let line = 0;
  Papa.parse(text, {
    delimiter: delimiterOf(text) ?? '\t',
    newline: '\n',
    step({ data: cells, errors }) {
      line++;
      // The rows after a stray quotation mark would all end up in one cell.
      if (errors.length)
        throw new ImportRefusal(`Row ${line} has a quotation mark (") that is not closed. Remove it, and try again.`);
      if (!isBlankRow(cells)) rows.push({ line, cells });
      checkRows(rows.length - LINES_ABOVE_HEADER);
      checkColumns(cells.findLastIndex(Boolean));
    },
  });
  return rows;
}
