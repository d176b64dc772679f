// Reads an .xlsx file's cells as the text that the spreadsheet shows.
import JSZip from 'jszip';
import readXlsxFile from 'read-excel-file/universal';
import { nextTask } from '../../pace.js';
import { checkColumns, checkRows } from './refusals.js';
import { LINES_ABOVE_HEADER } from './table.js';

const NEEDED = /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|styles\.xml|sharedStrings\.xml|worksheets\/[^/]+\.xml)$/i;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]{0,200}?\br="([A-Z]+)(\d+)"[^<>]{0,200}?(?<!\/)><(?!\/)/g;
const STYLED_NUMBER = /(<c\s[^<>]{0,200}?)\bs="(\d+)"(?: t="n")?><v>([\d.]{1,30})<\/v>/g;

const attribute = (tag, name) => tag.match(new RegExp(`\\b${name}="([^"]*)"`))?.[1];

/** For each cell style, its number format if that only adds zeros, as `000` and `0.00` do. */
function zeroFormats(styles = '') {
  const codes = { 2: '0.00' };
  for (const tag of styles.match(/<numFmt [^<>]*>/g) ?? []) codes[attribute(tag, 'numFmtId')] = attribute(tag, 'formatCode');
  const cellStyles = styles.split(/<\/?cellXfs\b/)[1]?.match(/<xf [^<>]*>/g) ?? [];
  return cellStyles.map((tag) => codes[attribute(tag, 'numFmtId')]?.match(/^(0{1,20})(?:\.(0{1,20}))?(?:_[ )])?$/));
}

// Excel stores hall 4.1 as 4.0999999999999996.
const numberText = (stored) => String(Number(Number(stored).toPrecision(15)));

/** The library knows no number formats, so booth 007 and hall 3.10 are made text before it reads them. */
const withZeros = (sheet, formats) =>
  sheet.replace(STYLED_NUMBER, (cell, start, style, stored) => {
    if (!formats[style]) return cell;
    const [, { length: digits }, { length: places } = ''] = formats[style];
    const [whole, fraction = ''] = numberText(stored).split('.');
    return `${start}t="str"><v>${[whole.padStart(digits, '0'), fraction.padEnd(places, '0')].filter(Boolean).join('.')}</v>`;
  });

const MERGED_DOWN = /<mergeCell ref="([A-Z]+)(\d+):\1(\d+)"/g;
const MOST_MERGED_COLUMNS = 10;
const CELL = /<c r="([A-Z]+\d+)"([^<>]{0,200}?(?:\/>|>.*?<\/c>))/gs;

/** A cell that is merged over several rows, such as a hall, holds for each of them. */
function withMergesFilled(sheet) {
  const topOf = new Map();
  for (const [, column, first, last] of sheet.matchAll(MERGED_DOWN)) {
    checkRows((topOf.size + (last - first)) / MOST_MERGED_COLUMNS);
    for (let row = Number(first) + 1; row <= last; row++) topOf.set(column + row, column + first);
  }
  const contents = new Map();
  if (!topOf.size) return sheet;
  return sheet.replace(CELL, (_cell, address, rest) => {
    contents.set(address, contents.get(topOf.get(address)) ?? rest);
    return `<c r="${address}"${contents.get(address)}`;
  });
}

/** The library lays out a full grid, which one far cell would make huge. */
function checkExtent(sheet) {
  for (const [, letters, row] of sheet.matchAll(FILLED_CELL)) {
    checkRows(row - LINES_ABOVE_HEADER);
    checkColumns([...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0));
  }
}

const cellText = (value) => (value instanceof Date ? value.toISOString().replace('T00:00:00.000Z', '') : String(value ?? ''));

/** Gives `{ name, rows }` for each sheet of an opened ZIP. */
export async function readWorkbook(zip) {
  const parts = {};
  for (const name of zip.names) if (NEEDED.test(name)) parts[name] = await zip.read(name);
  const formats = zeroFormats(parts['xl/styles.xml']);

  // Packed again without compression: the library would unzip with no limit, and in a Worker, which a phone lacks.
  const plain = new JSZip();
  for (const [name, written] of Object.entries(parts)) {
    const isSheet = name.includes('worksheets/');
    if (isSheet) checkExtent(written);
    const xml = isSheet ? withMergesFilled(written) : written;
    await nextTask();
    plain.file(name, new TextEncoder().encode(isSheet && formats.some(Boolean) ? withZeros(xml, formats) : xml));
  }
  const sheets = await readXlsxFile(await plain.generateAsync({ type: 'arraybuffer' }), { parseNumber: numberText });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) })),
  }));
}
