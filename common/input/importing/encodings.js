import { getBOMEncoding, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import chardet from 'chardet';

/** What the preview offers. Where chardet finds two equally likely, the earlier is taken. */
export const ENCODINGS = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Western European (Windows-1252)',
  gb18030: 'Chinese, simplified (GBK)',
  big5: 'Chinese, traditional (Big5)',
  shift_jis: 'Japanese (Shift-JIS)',
  'euc-kr': 'Korean (EUC-KR)',
  'utf-16le': 'UTF-16',
  'utf-16be': 'UTF-16, big-endian',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1256': 'Arabic (Windows-1256)',
  macintosh: 'Western European (Mac)',
};
const GUESSED = Object.keys(ENCODINGS).slice(0, 6);
// chardet's mark for well-formed UTF-8, which it would otherwise rank below fluent English in Windows-1252.
const WELL_FORMED = 80;
const SAMPLE_BYTES = 16_000;

/** chardet is slow on a whole file, and learns nothing from its ASCII start. */
export function guessEncoding(bytes) {
  const start = bytes.findIndex((byte) => byte > 0x7f);
  if (start < 0) return 'utf-8';
  const matches = chardet
    .analyse(bytes.subarray(start, start + SAMPLE_BYTES))
    .map(({ name, confidence }) => ({ rank: GUESSED.indexOf(normalizeEncoding(name)), confidence }))
    .filter(({ rank, confidence }) => rank > 0 || (rank === 0 && confidence >= WELL_FORMED))
    .sort((a, b) => (b.rank === 0) - (a.rank === 0) || b.confidence - a.confidence || a.rank - b.rank);
  return getBOMEncoding(bytes) ?? GUESSED[matches[0]?.rank ?? 1];
}

export const decode = (bytes, encoding) => legacyHookDecode(bytes, normalizeEncoding(encoding) ?? 'utf-8');

export { normalizeEncoding };
