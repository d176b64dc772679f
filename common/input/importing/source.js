// Tells what a file is by its content, and reads it as sheets of rows or as the app's own export.
import { nextTask, pacedLoop } from '../../pace.js';
import { ENTITIES } from '../../records/entities.js';
import { isVCard, readVCards } from '../vcard.js';
import { readDelimited } from './delimited.js';
import { decode, guessEncoding, normalizeEncoding } from './encodings.js';
import { checkBytes, checkRows, ImportRefusal } from './refusals.js';
import { isBlankRow } from './table.js';
import { readWorkbook } from './workbook.js';
import { openZip } from './zip.js';

const INSTEAD = 'Save the list as .xlsx or CSV, or paste its rows.';
const OTHER_FORMATS = [
  [/^%PDF/, 'a PDF'],
  [/^\xd0\xcf\x11\xe0/, 'an old .xls file, or one with a password'],
  [/^(.PNG|\xff\xd8\xff|GIF8|.{4}ftyp)/s, 'a picture'],
  [/^(\xef\xbb\xbf)?\s*<(!doctype|html|table|\?xml)/i, 'a web page or XML'],
  [/^(\xef\xbb\xbf)?\s*(\{\s*"|\[\s*\{)/, 'JSON. Of this app’s export, choose the whole ZIP', ''],
];
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1f]/g;
const CARD_FIELDS = ['name', 'company', 'role', 'emails', 'phones', 'handle', 'tags', 'notes', 'website'];
const NOT_RECORDS = ['user', 'publicCard'];

async function readCards(text, encoding, pace) {
  const pieces = text.split(/^(?=[ \t\ufeff]*BEGIN:VCARD)/im);
  checkRows(pieces.length);
  const rows = [
    { line: 0, cells: CARD_FIELDS.map((name) => (ENTITIES.contact.fields[name] ?? ENTITIES.exhibitor.fields[name]).label) },
  ];
  await pacedLoop(pace)(pieces, (piece) => {
    for (const card of readVCards(piece, (bytes, charset) => decode(bytes, charset ?? encoding))) {
      const cells = CARD_FIELDS.map((name) => [card[name] ?? []].flat().join(' ::: '));
      rows.push({ line: rows.length, cells: isBlankRow(cells) ? ['-'] : cells });
    }
  });
  return rows;
}

/** Pasted rows or cards. Gives `{ sheets: [{ name, rows }], areCards }`. */
export async function readText(written, { encoding = 'utf-8', ...pace } = {}) {
  checkBytes(written.length);
  const start = written.slice(0, 2000);
  if (start.match(CONTROL_CHARACTERS)?.length > start.length / 20) {
    throw new ImportRefusal(`This is not text in this encoding. Choose another, such as UTF-16. ${INSTEAD}`);
  }
  await nextTask();
  const text = written.replaceAll('\0', '');
  const areCards = isVCard(text);
  return { areCards, sheets: [{ name: '', rows: areCards ? await readCards(text, encoding, pace) : readDelimited(text) }] };
}

async function readArchive(zip, folder) {
  const archive = {};
  for (const name of zip.names) {
    const entity = name.startsWith(folder) && name.slice(folder.length).match(/^([a-z]\w*)\.json$/i)?.[1];
    const records = entity && !NOT_RECORDS.includes(entity) && JSON.parse(await zip.read(name));
    if (Array.isArray(records)) archive[entity] = records;
  }
  checkRows(Object.values(archive).reduce((count, { length }) => count + length, 0));
  return archive;
}

async function readZip(bytes) {
  try {
    const zip = await openZip(bytes);
    if (zip.names.includes('xl/workbook.xml')) return { sheets: await readWorkbook(zip) };
    // Safari unpacks a download, and packing it again puts its files in a folder.
    const folder = zip.names.find((name) => /(^|\/)exhibition\.json$/.test(name))?.replace(/exhibition\.json$/, '');
    if (folder !== undefined) return { archive: await readArchive(zip, folder) };
  } catch (error) {
    if (error instanceof ImportRefusal) throw error;
    throw new ImportRefusal('This file is damaged, incomplete or locked with a password. Save or download it again.');
  }
  throw new ImportRefusal(`This is neither an .xlsx file nor an export of this app. If it is a ZIP, unpack it first. ${INSTEAD}`);
}

const startOf = (bytes, length) => String.fromCharCode(...bytes.subarray(0, length));
const isZip = (bytes) => /^PK[\x03\x05]/.test(startOf(bytes, 3));
const otherFormat = (bytes) => OTHER_FORMATS.find(([pattern]) => pattern.test(startOf(bytes, 100)));

/** The encoding to start with, or null if the file is not text. A vCard 2.1 names its own. */
export function encodingOf(bytes) {
  if (isZip(bytes) || otherFormat(bytes)) return null;
  const named = startOf(bytes, 4000).match(/^[^:\n]{1,80};CHARSET=([\w-]+)[^:\n]{0,80}:[^\n]{0,200}?[\x80-\xff]/im)?.[1];
  return (named && normalizeEncoding(named)?.replace('gbk', 'gb18030')) || guessEncoding(bytes);
}

/** Gives what `readText` gives, or `{ archive }` for the app's own ZIP. Throws an ImportRefusal that names the cause. */
export async function readFile(bytes, { encoding = encodingOf(bytes), ...pace } = {}) {
  checkBytes(bytes.length);
  if (isZip(bytes)) return readZip(bytes);
  const [, format, advice = INSTEAD] = otherFormat(bytes) ?? [];
  if (format) throw new ImportRefusal(`This is ${format}. ${advice}`.trim());
  await nextTask();
  return readText(decode(bytes, encoding), { encoding, ...pace });
}
