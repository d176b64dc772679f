// Reads vCard 2.1, 3.0 and 4.0 as phones and mail programs write them. No library reads 2.1's quoted-printable lines.
import quotedPrintable from 'quoted-printable';

// `item1.TEL;TYPE="work,voice":`. A quoted parameter may hold a colon.
const PROPERTY = /^(?:[\w-]{1,40}\.)?([\w-]{1,80})((?:;(?:[^":]|"[^"]{0,1000}"){0,2000})?):/;
const IS_QUOTED_PRINTABLE = /^[^:]{0,200}QUOTED-PRINTABLE/i;
const CARD_EDGE = /^\s*(BEGIN|END):VCARD\s*$/i;

export const isVCard = (text) => /^\s*BEGIN:VCARD/im.test(text.slice(0, 1000));

/** Each property on one line. A line goes on after a leading blank, or in quoted-printable after a closing `=`. */
function unfold(text) {
  const lines = [];
  let goesOn = false;
  for (const line of text.split(/\r{0,2}\n|\r/)) {
    const isFolded = /^[ \t]/.test(line) && lines.length > 0;
    if (CARD_EDGE.test(line) || !(goesOn || isFolded)) lines.push([]);
    const parts = lines.at(-1);
    const part = isFolded && !goesOn ? line.slice(1) : line;
    goesOn = part.endsWith('=') && IS_QUOTED_PRINTABLE.test(parts[0] ?? part);
    parts.push(goesOn ? part.slice(0, -1) : part);
  }
  return lines.map((parts) => parts.join(''));
}

function readProperty(line, decode) {
  const [head, name, parameters] = line.match(PROPERTY) ?? ['', 'NOTE', ''];
  const charset = parameters.match(/CHARSET="?([\w-]+)/i)?.[1];
  const bytesOf = (escaped) => Uint8Array.from(quotedPrintable.decode(escaped), (letter) => letter.charCodeAt(0));
  const raw = line.slice(head.length);
  const value = IS_QUOTED_PRINTABLE.test(parameters) ? raw.replace(/[\0-\x7f]+/g, (run) => decode(bytesOf(run), charset)) : raw;
  return { name: name.toUpperCase(), parameters: parameters.toUpperCase(), value };
}

const unescaped = (value) =>
  value
    .replace(/\\([nN,;:\\])/g, (_escape, letter) => (/n/i.test(letter) ? '\n' : letter))
    .replace(/\r\n?/g, '\n')
    .trim();

// Far more than a record can hold.
const LONGEST_VALUE = 100_000;
const PARTS = { ';': /(?:\\[^]?|[^\\;])*;?/g, ',': /(?:\\[^]?|[^\\,])*,?/g };
const partsOf = (value, mark) =>
  `${value.slice(0, LONGEST_VALUE)} ${mark}`
    .match(PARTS[mark])
    .slice(0, -1)
    .map((part) => unescaped(part.slice(0, -1)));

const EAST_ASIAN = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]*$/;

/** A name from its parts. Chinese, Japanese and Korean names have the family name first, and no space. */
export function fullName({ prefix = '', given = '', middle = '', family = '', suffix = '' }) {
  const names = EAST_ASIAN.test(family + middle + given) ? [family + middle + given] : [given, middle, family];
  return [prefix, ...names, suffix].filter(Boolean).join(' ');
}

/** Groups that an address book gives everyone, which say nothing about the person. */
export const isBuiltInGroup = (tag) => /^(\* ?)?(my ?contacts|starred( in android)?)$|^\* /i.test(tag);

const HANDLES = /^(IMPP|X-(MS-IMADDRESS|SKYPE(-USERNAME)?|WECHAT|WHATSAPP|QQ|ICQ|AIM|MSN|JABBER|GOOGLE-TALK))$/;
// Pictures, and what programs keep for themselves.
const NOT_FOR_PEOPLE =
  /^(VERSION|PRODID|REV|UID|KIND|CLASS|PROFILE|PHOTO|LOGO|SOUND|KEY|SORT-STRING|CLIENTPIDMAP|X-(AB(?!DATE|RELATED)|MS-OL-|MS-CARDPICTURE|IRMC-|IMAGE|PHONETIC-).*)$/;
const NOTE_LABELS = { ADR: 'Address', LABEL: 'Address', BDAY: 'Birthday', URL: 'Website', ORG: 'Company', FN: 'Name', N: 'Name' };
const noteLabel = (name) =>
  NOTE_LABELS[name] ?? name.replace(/^X-(MS-|AB)?/, '').replace(/(?<=.)\w+/g, (rest) => rest.toLowerCase());

const isPreferred = ({ name, parameters }) => /^(TEL|EMAIL)$/.test(name) && parameters.includes('PREF');
const preferredFirst = (properties) => [...properties.filter(isPreferred), ...properties.filter((one) => !isPreferred(one))];

function readCard(properties) {
  const card = { name: null, company: null, role: null, emails: [], phones: [], handle: null, website: null, tags: [] };
  const notes = new Set();
  const note = (label, text) => text && notes.add(label ? `${label}: ${text}` : text);
  const has = (wanted) => properties.some(({ name, value }) => name === wanted && /[^\s;]/.test(value));
  const [hasFullName, hasTitle, hasAddress] = ['FN', 'TITLE', 'ADR'].map(has);

  for (const { name, parameters, value } of preferredFirst(properties)) {
    if (NOT_FOR_PEOPLE.test(name) || (name === 'N' && hasFullName) || (name === 'LABEL' && hasAddress)) continue;
    const text = unescaped(value);
    const fill = (field, content) => {
      if (card[field] && card[field] !== content) note(noteLabel(name), content);
      else card[field] = content || null;
    };
    const list = (field, item) => item && card[field].push(item);
    if (name === 'FN') fill('name', text);
    else if (name === 'N') {
      const [family, given, middle, prefix, suffix] = partsOf(value, ';').map((part) => part.replaceAll(',', ' '));
      fill('name', fullName({ prefix, given, middle, family, suffix }));
    } else if (name === 'ORG') {
      const [company, ...units] = partsOf(value, ';');
      fill('company', company);
      note('Department', units.filter(Boolean).join(', '));
    } else if (name === 'TITLE' || (name === 'ROLE' && !hasTitle)) fill('role', text);
    else if (name === 'URL') fill('website', text);
    else if (HANDLES.test(name)) fill('handle', text.replace(/^x-apple:/i, ''));
    else if (name === 'TEL' && parameters.includes('FAX')) note('Fax', text.replace(/^tel:/i, ''));
    else if (name === 'TEL') list('phones', text.replace(/^tel:/i, '').replace(/;ext=/i, ' ext. '));
    else if (name === 'EMAIL') list('emails', text.replace(/^mailto:/i, ''));
    else if (name === 'CATEGORIES') partsOf(value, ',').forEach((tag) => tag && !isBuiltInGroup(tag) && card.tags.push(tag));
    else if (name === 'NOTE') note(null, text);
    else note(noteLabel(name), partsOf(value, ';').filter(Boolean).join(', ').replaceAll('\n', ', '));
  }
  return { ...card, notes: [...notes].join('\n') || null };
}

const decodeUtf8 = (bytes) => new TextDecoder().decode(bytes);

/**
 * Gives `{ name, company, role, emails, phones, handle, website, tags, notes }` for each card, with null for missing text.
 * What fits none of these, such as a fax or an address, is in `notes`. Emails are as written, and may be malformed.
 * `decode(bytes, charset)` makes text of quoted-printable bytes.
 */
export function readVCards(text, decode = decodeUtf8) {
  const cards = [];
  let properties = null;
  for (const line of unfold(text)) {
    const edge = line.match(CARD_EDGE)?.[1].toUpperCase();
    if (edge === 'BEGIN') cards.push((properties = []));
    else if (edge) properties = null;
    else if (line.trim()) properties?.push(readProperty(line, decode));
  }
  return cards.map(readCard);
}
