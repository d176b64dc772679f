import Papa from 'papaparse';
import { checkColumns, checkRows, ImportRefusal } from './refusals.js';
import { findHeader, isBlankRow, LINES_ABOVE_HEADER } from './table.js';

const DELIMITERS = ['\t', ';', ',', '|'];
// Rows that were copied from a chat come between these.
const CODE_FENCE = /^```\w*$/gm;
const COMMA_IN_A_NAME = /,(?= ?(?:ltd|limited|inc|llc)\b)/gi;

/** The one that gives the best header. Papa's own guess is misled by a title, so it decides only where there is no header. */
function delimiterOf(start) {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(start, { delimiter, preview: LINES_ABOVE_HEADER });
    const { index, score } = findHeader(data);
    return score && 2 * score + (data[index].length > 1);
  });
  const best = Math.max(...scores);
  if (best) return DELIMITERS[scores.indexOf(best)];
  const options = { delimitersToGuess: DELIMITERS, preview: 10, skipEmptyLines: 'greedy' };
  const { meta, errors } = Papa.parse(start.replace(COMMA_IN_A_NAME, ''), options);
  return errors.some(({ type }) => type === 'Delimiter') ? DELIMITERS[0] : meta.delimiter;
}

/** A cell such as `"Svet" LLC`, which only begins with quoted words. */
const quotedStart = (delimiter) =>
  new RegExp(`(?<=^|[${delimiter}])"[^"\\n${delimiter}]+" [^"\\n${delimiter}]*[^\\s"${delimiter}](?=$|[${delimiter}])`, 'gm');

/** The rows of CSV or TSV text, as `{ line, cells }`. Empty rows are left out, but counted in `line`. */
export function readDelimited(written) {
  const text = written
    .replace(/\r{0,2}\n|\r/g, '\n')
    .replace(CODE_FENCE, '')
    .trimEnd();
  const delimiter = delimiterOf(text.slice(0, 100_000));
  const rows = [];
  let line = 0;
  Papa.parse(
    text.replace(quotedStart(delimiter), (cell) => `"${cell.replaceAll('"', '""')}"`),
    {
      delimiter,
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
    },
  );
  return rows;
}
