// Compares an edit that lost a conflict with the record that stands.
import { choiceLabel, fieldsOf } from '#common/records/reading.js';
import { sameContent } from '#common/records/validation.js';
import { describeRecord } from '#words/describe.js';
import { formatDay, formatInstant } from '#words/format.js';

function inWords(field, value, records) {
  const { kind, entity } = field;
  if (value == null) return '';
  if (kind === 'list') return value.join(', ');
  if (kind === 'date') return formatDay(value);
  if (kind === 'instant') return formatInstant(value);
  if (kind === 'choice') return choiceLabel(field, value);
  if (kind !== 'reference') return typeof value === 'object' ? JSON.stringify(value) : String(value);
  const target = records[entity].get(value);
  return target ? describeRecord(entity, target, records).title : '';
}

/** `{ name, label, canJoin, lost, standing }` for each field that differs, with both values in words. */
export const findDifferences = (entity, lost, standing, records) =>
  fieldsOf(entity, lost, standing)
    .filter(([name]) => name !== 'createdAt' && !sameContent(lost[name], standing[name]))
    .map(([name, field]) => ({
      name,
      label: field.label,
      canJoin: ['notes', 'list'].includes(field.kind) && lost[name]?.length > 0 && standing[name]?.length > 0,
      lost: inWords(field, lost[name], records),
      standing: inWords(field, standing[name], records),
    }));

const join = (standing, lost) =>
  Array.isArray(lost) ? [...new Set([...standing, ...lost])] : [standing, lost].filter(Boolean).join('\n\n');

/** The fields to save for `choices`, which maps a field's name to `lost` or `both`. */
export const chosenFields = (choices, lost, standing) =>
  Object.fromEntries(
    Object.entries(choices).map(([name, choice]) => [
      name,
      choice === 'both' ? join(standing[name], lost[name]) : (lost[name] ?? null),
    ]),
  );
