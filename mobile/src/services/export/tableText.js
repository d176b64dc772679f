import Papa from 'papaparse';

// Without it Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

export const csvText = (table) => BYTE_ORDER_MARK + Papa.unparse(table, { quotes: true });

/** What a spreadsheet pastes as cells. Each row stays one line, so that it can be read in a message too. */
export const clipboardText = (table) =>
  Papa.unparse(
    table.map((cells) => cells.map((cell) => cell.replace(/[\r\n]+/g, ' / ').replaceAll('\t', ' '))),
    { delimiter: '\t', newline: '\n' },
  );
