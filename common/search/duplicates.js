// Spotting a person, a company or a booth that has been captured before.
import { dialled, phoneKey } from '../input/phones.js';
import { oncePerRecord } from '../records/perRecord.js';
import { digitsOf, fold, naturalKey, PHONE_LIKE } from '../text.js';

export const wordsOf = (text) => fold(text ?? '').match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

const LEGAL_FORM =
  /(?: (?:co|company|corp|corporation|inc|incorporated|ltd|limited|llc|llp|plc|pvt|pte|pty|gmbh|ag|kg|bv|b v|nv|sa|s a|sl|s l|sas|sarl|srl|s r l|spa|s p a|ltda|sdn|bhd|jsc|fze|fzco))+$| ?(?:股份)?(?:有限)?(?:责任)?公司$|株式会社/g;

/** The same for one company whatever its case, punctuation or legal form. */
export const companyKey = (company) =>
  wordsOf(company)
    .filter((word) => word !== 'and')
    .join(' ')
    .replace(LEGAL_FORM, '')
    .replaceAll(' ', '');

const HONORIFIC = /^(?:mr|mrs|ms|miss|dr|herr|frau) | ?(?:先生|女士|小姐)$/g;
const namesIn = (name) => wordsOf(name).join(' ').replace(HONORIFIC, '');

const WOMAN = /^(?:mrs|ms|miss|frau) |(?:女士|小姐)$/;
const MAN = /^(?:mr|herr) |先生$/;

/** A name's letters, starting from each of its words. */
const ordersOf = (name) =>
  namesIn(name)
    .split(' ')
    .map((_word, at, words) => [...words.slice(at), ...words.slice(0, at)].join(''));

/** Mr Wang is not Ms Wang. */
function differInTitle(a, b) {
  const [first, second] = [a, b].map((name) => wordsOf(name).join(' '));
  return (MAN.test(first) && WOMAN.test(second)) || (WOMAN.test(first) && MAN.test(second));
}

/** Only whole words change places: Amy is not Mya, nor 王林 林王. */
export function isSameName(a, b) {
  const [ours, theirs] = [ordersOf(a), ordersOf(b)];
  return Boolean(ours[0]) && (ours.includes(theirs[0]) || theirs.includes(ours[0])) && !differInTitle(a, b);
}

/** The same whichever end the family name stands at and however it is spaced: the least of the letters' rotations. */
export function nameKey(name) {
  const letters = namesIn(name).replaceAll(' ', '');
  let least = letters;
  for (let at = 1; at < letters.length; at++) {
    const rotated = letters[at] <= least[0] && letters.slice(at) + letters.slice(0, at);
    if (rotated && rotated < least) least = rotated;
  }
  return least;
}

// People write the messenger's name, or that there is none, where a handle belongs.
const NOT_A_HANDLE = new Set(
  `wechat weixin wx 微信 whatsapp wa line skype telegram viber kakao kakaotalk zalo signal qq linkedin id
  n a na none no nil unknown tbd same as phone mobile number yes and or 无 同 同号 同上 同手机 同手机号 微信同号 微信号`.split(
    /\s+/,
  ),
);

/** What is a person's own in a handle. Empty for "WeChat" or "N/A". */
const handleKey = (handle) =>
  wordsOf(handle)
    .filter((word) => !NOT_A_HANDLE.has(word))
    .join('');

// Reading a number takes long, so numbers are compared only when they end alike.
const PHONE_ENDING = 7;
const endingOf = (phone) => digitsOf(phone).slice(-PHONE_ENDING);

/** Whether both reach one line. One may lack the country or area code; another extension is another line. */
export function isSamePhone(a, b) {
  if (a === b) return true;
  if (endingOf(a) !== endingOf(b)) return false;
  const numbers = [dialled(a), dialled(b)];
  if (numbers.every((number) => number.startsWith('+')) && numbers[0] !== numbers[1]) return false;
  const [shorter, longer] = [phoneKey(a), phoneKey(b)].sort((x, y) => x.length - y.length);
  return shorter.length >= PHONE_ENDING && longer.endsWith(shorter);
}

// A WhatsApp handle is a phone number.
const phonesOf = ({ phones = [], handle }) =>
  [...phones, ...(PHONE_LIKE.test(handle ?? '') ? [handle] : [])].filter((phone) => endingOf(phone).length === PHONE_ENDING);

/** Short texts of which two records of one person share at least one. */
const contactMarks = (contact) =>
  [
    `name ${nameKey(contact.name)} ${companyKey(contact.company)}`,
    ...(contact.emails ?? []).map((email) => `email ${fold(email)}`),
    ...phonesOf(contact).map((phone) => `phone ${endingOf(phone)}`),
    `handle ${handleKey(contact.handle)}`,
  ].filter((mark) => !/^\w+ ( |$)/.test(mark));

function sharedDetail(a, b) {
  if (a.emails?.some((email) => b.emails?.some((other) => fold(email) === fold(other)))) return 'email';
  if (phonesOf(a).some((phone) => phonesOf(b).some((other) => isSamePhone(phone, other)))) return 'phone';
  return handleKey(a.handle) && handleKey(a.handle) === handleKey(b.handle) ? 'handle' : null;
}

export const canBeReached = ({ emails, phones, handle }) => Boolean(emails?.length || phones?.length || handleKey(handle));

/** "Amy" may be "Amy Wu", and "Leo Wu" is not. */
export function isNameWithin(a, b) {
  const [fewer, more] = [a, b].map(({ name }) => namesIn(name).split(' ').filter(Boolean)).sort((x, y) => x.length - y.length);
  return fewer.every((word) => more.includes(word)) && !differInTitle(a.name, b.name);
}

/**
 * Why two contacts may be one person, as `{ shared, isSure }`, or null. `shared` is email, phone, handle or name.
 * It is not sure when colleagues could be sharing an address, or strangers a name.
 */
export function contactLikeness(a, b) {
  const isNamesake = isSameName(a.name, b.name);
  const shared = sharedDetail(a, b);
  if (shared) return { shared, isSure: isNamesake || isNameWithin(a, b) };
  if (!isNamesake || companyKey(a.company) !== companyKey(b.company)) return null;
  return { shared: 'name', isSure: Boolean(companyKey(a.company)) || !canBeReached(a) || !canBeReached(b) };
}

const HALL_WORDS = /^(halle?|pavil+i?on|pabell[oó]n|padiglione)\.?|号?[馆館]$/gi;
const BOOTH_WORDS = /^(booth|stand|stall)\.?|^展位|展位$/gi;

// A keypad may give a comma where the sign has a point.
const bare = (words, text) => naturalKey(text?.trim().replace(words, '')).replaceAll(',', '.');

/** Sorts exhibitors in the order of a walk through the halls, and is equal for the same stand however it was typed. */
export const standKey = oncePerRecord(({ hall, booth }) => `${bare(HALL_WORDS, hall)}\n${bare(BOOTH_WORDS, booth)}`);

/** Another of a show's exhibitors with this hall and booth. */
export const findSameStand = (fields, exhibitors) =>
  fields.booth?.trim() ? exhibitors.find((other) => other.id !== fields.id && standKey(other) === standKey(fields)) : undefined;

const exhibitorMarks = (exhibitor) => [
  `${exhibitor.exhibitionId} ${companyKey(exhibitor.company)}`,
  ...(exhibitor.booth ? [`${exhibitor.exhibitionId}\n${standKey(exhibitor)}`] : []),
];

/** The same for two exhibitors of one show, where `shared` is company or booth. One company may have two booths. */
function exhibitorLikeness(a, b) {
  const isSameStand = Boolean(a.booth) && standKey(a) === standKey(b);
  const isSameBoothOnly = !(a.hall && b.hall) && bare(BOOTH_WORDS, a.booth) === bare(BOOTH_WORDS, b.booth);
  const joined = (exhibitor) => wordsOf(`${exhibitor.hall ?? ''} ${exhibitor.booth}`).join('');
  if (companyKey(a.company) !== companyKey(b.company)) return isSameStand ? { shared: 'booth', isSure: false } : null;
  return { shared: 'company', isSure: !a.booth || !b.booth || isSameStand || isSameBoothOnly || joined(a) === joined(b) };
}

const KINDS = {
  contact: { marksOf: oncePerRecord(contactMarks), likeness: contactLikeness },
  exhibitor: { marksOf: oncePerRecord(exhibitorMarks), likeness: exhibitorLikeness },
};

// Thousands of rows may share one switchboard.
const MOST_COMPARED = 20;

/**
 * An index of contacts or of exhibitors, whose calls cost the same at any size. `findAll(fields)` gives the other records that
 * these may be, as `{ record, shared, isSure }`, the sure ones first.
 */
export function createDuplicateIndex(entity, records = []) {
  const { marksOf, likeness } = KINDS[entity];
  const byMark = new Map();

  function add(record) {
    for (const mark of marksOf(record)) byMark.get(mark)?.push(record) ?? byMark.set(mark, [record]);
  }

  function remove(record) {
    const isOther = (other) => other !== record;
    for (const mark of marksOf(record)) byMark.set(mark, byMark.get(mark)?.filter(isOther) ?? []);
  }

  function findAll(fields) {
    const candidates = new Set(marksOf(fields).flatMap((mark) => byMark.get(mark)?.slice(0, MOST_COMPARED) ?? []));
    return [...candidates]
      .flatMap((record) => {
        const found = !(fields.id && record.id === fields.id) && likeness(fields, record);
        return found ? { record, ...found } : [];
      })
      .sort((a, b) => b.isSure - a.isSure);
  }

  for (const record of records) add(record);
  return { add, remove, findAll };
}
