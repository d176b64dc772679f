// Comparing text as people mean it, in any language.
const NOT_ASCII = /[^\0-\x7f]/;

// Letters that Unicode does not decompose, and marks that keyboards type in several ways.
const VARIANTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  ـ: '',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// The marks of kana, Thai, Lao and the Indian scripts are no accents: they make another word.
const ACCENTS = /(?![\u0900-\u0eff\u3099\u309a])\p{Mn}/gu;
const KATAKANA_TO_HIRAGANA = 0x60;

// Arabic, Persian, Devanagari, Bengali and Thai digits.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯๐-๙]/g;
const ZEROS = [0xe50, 0x9e6, 0x966, 0x6f0, 0x660];
const asciiDigit = (digit) => digit.charCodeAt(0) - ZEROS.find((zero) => zero <= digit.charCodeAt(0));

/** Full-width characters and other scripts' digits as ASCII, without the invisible marks that pasting brings along. */
export const plainCharacters = (text) => text.normalize('NFKC').replace(INVISIBLE, '').replace(OTHER_DIGITS, asciiDigit);

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** Text without its case, accents, letter variants or character width. */
export function fold(text) {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return plainCharacters(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(VARIANT, (letter) => VARIANTS[letter])
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

export const PHONE_LIKE = /^[\d\s+().-]+$/;

export const digitsOf = (text) => plainCharacters(text).replace(/\D/g, '');

/** Tags are the same when they differ only in case, width or spacing. Accents tell words apart, so they count. */
export const tagKey = (tag) => plainCharacters(tag).trim().replace(/\s+/g, ' ').toLowerCase();

/** Each tag once, in its first spelling. */
export function uniqueTags(tags) {
  const keys = tags.map(tagKey);
  return tags.filter((_tag, index) => keys.indexOf(keys[index]) === index);
}

const NUMBER_WIDTH = 12;

/** A key whose plain order is the natural one: B2 before B12. Missing text sorts last. */
export const naturalKey = (text) =>
  text
    ? fold(text)
        .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'))
        .replace(/[\s-]/g, '')
    : '\uffff';

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));
