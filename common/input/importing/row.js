// Reads one row's cells by their columns' meanings. Whatever fits no field goes into the notes.
import { localNoon } from '../../days.js';
import { unguarded } from '../../formulaGuard.js';
import { LIMITS } from '../../limits.js';
import { emailSchema } from '../../records/fieldKinds.js';
import { oneLine } from '../../text.js';
import { readList } from '../typedInput.js';
import { fullName, isBuiltInGroup } from '../vcard.js';
import { countryCode } from './countries.js';
import { headingKey } from './headings.js';
import { MEANINGS } from './meanings.js';

// What lists, and Outlook above all, write for nothing.
const PLACEHOLDER = /^(-+|[–—/?]|#?n\/a|null|0[./-]0[./-]0+|unspecified|keine angabe|未指定|无)$/i;
const DAY = /^\d{4}-\d\d-\d\d$/;
const SHORTEST_PHONE = 5;

// Programs write ="007" to keep Excel from dropping the zeros.
const cellText = (cell) => unguarded(cell.trim().replace(/^="([^"]*)"$/, '$1')).trim();

const FROM_TEXT = {
  choice: (text, { labels }) =>
    Object.keys(labels).find((value) => [value, labels[value]].map(headingKey).includes(headingKey(text))),
  code: countryCode,
  instant: (text) => (DAY.test(text) ? localNoon(text).toJSON() : text),
  notes: (text) => text,
  quantity: Number,
  rating: Number,
  flag: (text) => ({ true: true, false: false })[text.toLowerCase()],
};
const UNFIT = {
  choice: 'is none of its choices',
  code: 'is not a known country',
  date: 'is not written like 2027-04-15',
  instant: 'is not written like 2027-04-15',
  reference: 'is not one of this app',
};

const ITEM_NAMES = { email: 'email address', phone: 'phone number', tag: 'tag' };
const IS_ITEM = {
  email: (item) => emailSchema.safeParse(item).success,
  // A spreadsheet has rounded 8.61386E+12, and its digits are gone.
  phone: (item) => item.replace(/\D/g, '').length >= SHORTEST_PHONE && !/\dE\+\d/i.test(item),
  tag: () => true,
};

/** Google parts a cell's items with three colons, and Outlook its categories with semicolons. */
const itemsIn = (text, of, header) =>
  readList(of, text.split(of === 'tag' && header !== 'Tags' ? /:::|[;；]/ : ':::')).filter(
    (item) => of !== 'tag' || header === 'Tags' || !isBuiltInGroup(item),
  );

const WRITTEN_TOGETHER = /^[\p{Script=Han}\p{Script=Hangul}]+$/u;

/** "Name" is the whole name, unless the column beside it holds the other half. */
function nameOf({ name, firstName: given, middleName: middle, lastName: family }) {
  const holds = (part) =>
    WRITTEN_TOGETHER.test(name) ? name.includes(part) : ` ${name.replaceAll(',', ' ')} `.includes(` ${part} `);
  const isHalf = (part, otherPart) => part && !otherPart && !holds(part);
  if (name && !isHalf(given, family) && !isHalf(family, given)) return name;
  return fullName({ given: given ?? name, middle, family: family ?? name }) || undefined;
}

const STAND = /^halle?\s*(.+?),\s*(?:booth|stand)\s*(.+)$|^halle?\s*([^\s,/|]+)(?:[\s,/|–-]+(?:(?:booth|stand)\s*)?(.+))?$/i;

/** A booth column may hold the hall too. */
function standOf({ hall, booth }) {
  const parts = !hall && booth?.replace(/^(halle? ?\d\w*(?:\.\d)?)-(?=[a-z]\d)/i, '$1 ').match(STAND);
  return parts ? { hall: parts[1] ?? parts[3], booth: parts[2] ?? parts[4] } : { hall, booth };
}

/**
 * Gives a function from a row's cells to its `values` by meaning, its `notes` as lines, and the `doubts` that the user
 * should hear of.
 */
export function rowReader({ headers, headerWidth }, entity, meanings) {
  const idAt = meanings.indexOf('id');
  // Google says in a column of its own that the next one is a fax.
  const isLabelled = headers.map((_header, index) => / - (label|type)$/i.test(headers[index - 1] ?? ''));

  return (cells) => {
    const [values, notes, doubts] = [{}, [], []];
    const isOwnExport = Boolean(cells[idAt]);

    function readCell(text, index) {
      const [meaning, header] = [meanings[index], headers[index]];
      const field = MEANINGS[entity][meaning];
      const note = (label = header) => void notes.push(label ? `${label}: ${text}` : text);
      function unfit(reason) {
        doubts.push({ reason: `${header || field.label} ${reason}, so it goes into the notes`, example: text });
        note(header || field.label);
      }
      if (index >= headerWidth) doubts.push({ reason: 'More cells than headings: a comma may have shifted them', example: text });
      if (meaning === 'extra' || text.length > LIMITS.notesLength) return note();
      if (meaning === 'notes') return note(null);
      if (meaning === 'phones' && isLabelled[index] && /fax|传真/i.test(cells[index - 1])) return note('Fax');

      // A spreadsheet's link shows its words, and not its address.
      if (meaning === 'website' && !text.includes('.')) return unfit('is not an address');

      if (field.kind === 'list') {
        const items = itemsIn(text, field.of, header);
        const fitting = items.filter(
          (item) => item.length <= LIMITS.lineLength && ((isOwnExport && field.of === 'phone') || IS_ITEM[field.of](item)),
        );
        const all = [...new Set([...(values[meaning] ?? []), ...fitting])];
        values[meaning] = all.slice(0, LIMITS.listItems);
        if (fitting.length < items.length) unfit(`is not a whole ${ITEM_NAMES[field.of]}`);
        else if (all.length > LIMITS.listItems) unfit(`has more than ${LIMITS.listItems} items`);
        return;
      }
      const { data: value } = field.schema.safeParse((FROM_TEXT[field.kind] ?? oneLine)(text, field) ?? NaN);
      if (value == null) unfit(UNFIT[field.kind] ?? (['line', 'notes'].includes(field.kind) ? 'is too long' : 'cannot be read'));
      else if ((values[meaning] ??= value) !== value) note();
    }

    cells.forEach((cell, index) => {
      const text = meanings[index] !== 'skip' && cellText(cell);
      if (text && (isOwnExport || !PLACEHOLDER.test(text))) readCell(text, index);
    });
    return { values: { ...values, ...standOf(values), name: nameOf(values) }, notes, doubts };
  };
}
