// From a file that has been read, and what the user has chosen so far, to all that the preview shows.
import { nextTask } from '../../pace.js';
import { allowance, LIMITED_ENTITIES } from '../../plans.js';
import { ENTITIES } from '../../records/entities.js';
import { guessEntity, guessMeanings } from './meanings.js';
import { planArchive } from './planArchive.js';
import { planRows } from './planRows.js';
import { ImportRefusal } from './refusals.js';
import { isBlankRow, tableOf } from './table.js';

// Only such text shows whether the encoding is right.
const isUnusual = (cell) => /[^\0-\x7f]/.test(cell);

const roomFor = (entity, { plan, records }) => Math.max(allowance(plan, entity) - records[entity].size, 0);

async function previewArchive(archive, context) {
  const planned = await planArchive(archive, context);
  const addedTo = (entity) => planned.edits.filter((edit) => edit.entity === entity && !edit.original).length;
  return { ...planned, exceeds: LIMITED_ENTITIES.find((entity) => addedTo(entity) > roomFor(entity, context)) };
}

function chooseTable(sheets, { sheet, startsWithHeader }) {
  const tables = sheets
    .filter(({ rows }) => rows.some(({ cells }) => !isBlankRow(cells)))
    .map(({ name, rows }) => ({ ...tableOf(rows, startsWithHeader), name }));
  const table =
    tables.find(({ name }) => name === sheet) ?? tables.find((one) => one.isHeaderKnown && one.rows.length) ?? tables[0];
  if (!table?.rows.length && tables.length < 2)
    throw new ImportRefusal(table ? 'There are no rows under the header.' : 'There are no rows in this.');
  if (table.headers.includes(ENTITIES.product.fields.price.label)) {
    throw new ImportRefusal('This is a list of products, which come in only with the whole ZIP of an export.');
  }
  return { table, sheetNames: tables.map(({ name }) => name) };
}

/**
 * `chosen` may hold `sheet`, `startsWithHeader`, `entity`, `exhibitionId`, `followUpState`, and `meanings` by column number.
 * `context` is `{ records, plan, newId, signal, onProgress }`.
 * Gives what `planRows` gives, with the `choices` in force and the table's `columns`. For the app's own ZIP there are none of
 * those, and `exceeds` names an entity of which it holds more than the plan has room for.
 */
export async function previewImport({ archive, sheets, areCards }, chosen, context) {
  if (archive) return previewArchive(archive, context);
  await nextTask();
  const { table, sheetNames } = chooseTable(sheets, chosen);
  const entity = areCards ? 'contact' : (chosen.entity ?? guessEntity(table));
  const meanings = Object.assign(guessMeanings(table, entity), chosen.meanings);
  const needsShow = entity === 'exhibitor' && !meanings.includes('exhibition');
  const shows = [...context.records.exhibition.values()];
  const choices = {
    entity,
    meanings,
    sheet: table.name,
    followUpState: chosen.followUpState ?? 'New',
    exhibitionId: chosen.exhibitionId || (needsShow && shows.length === 1 ? shows[0].id : null),
  };
  const columns = table.headers.flatMap((header, index) => {
    const example = table.rows.find(({ cells }) => cells[index]?.trim())?.cells[index];
    return example ? { index, header, example: example.trim().slice(0, 60) } : [];
  });
  const planned = await planRows(table, choices, { ...context, room: roomFor('contact', context) });
  const { above, isHeaderKnown, hasHeader } = table;
  const unusualText = table.rows
    .find(({ cells }) => cells.some(isUnusual))
    ?.cells.find(isUnusual)
    .slice(0, 40);
  return {
    ...planned,
    choices,
    columns,
    sheetNames,
    areCards,
    above,
    isHeaderKnown,
    hasHeader,
    unusualText,
    needsShow: needsShow && !choices.exhibitionId,
  };
}
