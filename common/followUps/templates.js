// Message templates, and filling one so that a missing value leaves no hole.
import { compareText } from '../text.js';

export const PLACEHOLDERS = ['name', 'company', 'show', 'booth', 'products', 'my name', 'my company'];

const SIGNATURE = 'Best regards\n{my name}\n{my company}';
const letter = (...paragraphs) => ['Dear {name},', ...paragraphs, SIGNATURE].join('\n\n');

const SHIPPED = [
  {
    key: 'quote',
    name: 'Ask for a quote',
    subject: 'Quote request[ after {show}]',
    body: letter(
      'It was good to meet you at {show}[ ({booth})].',
      'We are interested in:\n{products}',
      'Could you send your best quote, with prices by quantity, MOQ, lead time, packing and payment terms?',
    ),
  },
  {
    key: 'chase',
    name: 'Chase',
    subject: 'Following up[ on {show}]',
    body: letter(
      'I am following up on our last exchange[, after we met at {show}].',
      'We are still interested in:\n{products}',
      'Could you let me know where things stand this week? If you need anything more from us, just say.',
    ),
  },
  {
    key: 'samples',
    name: 'Ask for samples',
    subject: 'Sample request[ after {show}]',
    body: letter(
      'We would like to check samples before we order.',
      'These are the products:\n{products}',
      'Could you tell me the cost of samples and courier, how soon they can leave, and whether the cost is credited to a first order?',
    ),
  },
];

export const shippedTemplate = (key) => SHIPPED.find((template) => template.key === key);

/** The shipped templates, or the user's versions that replace them, then the user's own. Each has a `key`, and a stored one an `id`. */
export function listTemplates(stored) {
  const own = [...stored].sort((a, b) => compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id));
  const versions = SHIPPED.map(({ key }) => own.find(({ replaces }) => replaces === key));
  return [
    ...SHIPPED.map((shipped, index) => ({ ...shipped, ...versions[index] })),
    ...own.filter((template) => !versions.includes(template)).map((template) => ({ ...template, key: template.id })),
  ];
}

const PLACEHOLDER = /[{｛]+([^{}｛｝\n]{1,30})[}｝]+/g;
const OPTIONAL_PART = /\[([^[\]\n]*)\]/g;
const AFTER_SENTENCE = /(?<=[.!?] |[。！？])(?<!\b(?:no|nr|mrs?|ms|dr|co|e\.g|i\.e)\. )/i;

const nameOf = (written) => written.trim().toLowerCase();
const namesIn = (text) => [...text.matchAll(PLACEHOLDER)].map(([, written]) => nameOf(written));

export const unknownPlaceholders = (text) => [...new Set(namesIn(text))].filter((name) => !PLACEHOLDERS.includes(name));

/**
 * `text` with `values` in place of its placeholders. A missing value takes its [bracketed part] along, or else its sentence,
 * and a line that goes takes along the one that led up to it with a colon.
 */
export function fillTemplate(text, values) {
  const isWhole = (part) => namesIn(part).every((name) => PLACEHOLDERS.includes(name) && values[name]);
  const chooseOptional = (written, inner) => (namesIn(inner).length ? (isWhole(inner) ? inner : '') : written);
  const lines = [];
  for (const line of text.split('\n')) {
    const kept = line.replace(OPTIONAL_PART, chooseOptional).split(AFTER_SENTENCE).filter(isWhole).join('').trimEnd();
    const lead = lines.findLastIndex(Boolean);
    if (kept || !line.trim()) lines.push(kept);
    else if (/[:：]$/.test(lines[lead])) lines[lead] = lines[lead].split(AFTER_SENTENCE).slice(0, -1).join('').trimEnd();
  }
  const tidy = lines.join('\n').replace(/\n{3,}/g, '\n\n');
  // Last, so that nothing in a value is read as a placeholder or a bracket.
  return tidy.trim().replace(PLACEHOLDER, (_written, name) => values[nameOf(name)]);
}
