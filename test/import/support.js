// An account on real SQLite to import into, and files as spreadsheets save them.
import { randomUUID as newId } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import { NEW_CARD } from '#common/cards/publicCard.js';
import { previewImport } from '#common/input/importing/preview.js';
import { readFile } from '#common/input/importing/source.js';
import { buildArchive } from '#services/export/archive.js';
import { systemClock } from '#sync/engine.js';
import { createPhone } from '../sync/support/phone.js';

export async function openAccount(seeds = [], plan = 'paid') {
  const user = { id: newId(), email: 'ines@buyer.example', plan };
  const phone = await createPhone({ time: systemClock, session: { token: '', user }, newId });
  await phone.account.save(seeds);
  async function preview(file, { encoding, ...chosen } = {}) {
    const source = await readFile(new Uint8Array(Buffer.from(file)), { encoding });
    return previewImport(source, chosen, { records: phone.records(), plan, newId });
  }
  return {
    phone,
    preview,
    all: (entity) => [...phone.records()[entity].values()],
    export: () => buildArchive({ user, card: NEW_CARD, records: phone.records() }),
    async import(file, chosen) {
      const shown = await preview(file, chosen);
      return { ...shown, undo: await phone.account.save(shown.edits) };
    },
  };
}

const TYPED = ['name', 'company', 'role', 'emails', 'phones', 'handle', 'tags', 'hall', 'booth', 'website', 'country', 'notes'];

/** The fields of a record that a list can give, without the empty ones. */
export const typedFields = (record) =>
  Object.fromEntries(TYPED.flatMap((name) => (record[name]?.length ? [[name, record[name]]] : [])));

const NUMBER_FORMATS = ['General', '000', '0.00', 'yyyy-mm-dd'];

function cellXml(cell, address) {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${cell.at ?? address}" s="${NUMBER_FORMATS.indexOf(cell.format ?? 'General')}"><v>${cell.stored}</v></c>`;
}

/** An .xlsx file from rows by sheet name. A cell is text, or a number as `{ stored, format }`. */
export function workbook(sheets, afterRows = '') {
  const each = (items, write) => items.map((item, index) => write(item, index + 1)).join('');
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const rowXml = (cells, row) =>
    `<row r="${row}">${each(cells, (cell, column) => cellXml(cell, String.fromCharCode(64 + column) + row))}</row>`;
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${each(names, (name, at) => `<sheet name="${name}" r:id="s${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="y" Type="${type}/styles" Target="styles.xml"/>${each(
      names,
      (_name, at) => `<Relationship Id="s${at}" Type="${type}/worksheet" Target="worksheets/sheet${at}.xml"/>`,
    )}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts>${each(NUMBER_FORMATS, (code, at) => `<numFmt numFmtId="${200 + at}" formatCode="${code}"/>`)}</numFmts><cellXfs>${each(NUMBER_FORMATS, (_code, at) => `<xf numFmtId="${200 + at}"/>`)}</cellXfs></styleSheet>`,
  };
  names.forEach((name, index) => {
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet><sheetData>${each(sheets[name], rowXml)}</sheetData>${afterRows}</worksheet>`;
  });
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
