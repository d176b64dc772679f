// The ways to reach someone that one line of a card holds: phones, emails, a handle and a website.
import { emailSchema } from '../../records/fieldKinds.js';
import { splitEmails } from '../emails.js';
import { LABELS } from './words.js';

const ONE_LABEL = `(?:${Object.values(LABELS).join('|')})(?![a-z]|[\\w.+-]{0,64}@)`;
// As in "Mob/WhatsApp:", "Tel. No." or "电话 Tel 2:". Without a mark, only a number or an address may follow.
const LABEL = new RegExp(
  `(?<![a-z_@./-])(?:${ONE_LABEL}\\.? ?[/&(,]? ?){1,4}\\)?(?:no\\b\\.?|\\d(?= ?:))? ?(?::(?!//)|(?=[+(]|\\d[\\d ().-]{6}|www\\.|[\\w.-]{1,64}@))\\s*`,
  'gi',
);
const IS_LABEL = Object.entries(LABELS).map(([kind, words]) => [kind, new RegExp(`(?<![a-z])(?:${words})(?![a-z])`, 'i')]);

const EMAIL =
  /[\p{Script=Latin}\d][\p{Script=Latin}\d._%+'’-]{0,63} ?@ ?[a-z\d-]{1,63}(?:(?:[.。]|\. (?=[a-z]{2,7}\b)(?<=@[a-z\d-]+\. |com\. ))[a-z\d-]{1,63}){1,5}/giu;
const CHAT_LINK =
  /(?:https?:\/\/)?(?:wa\.me|(?:api|chat)\.whatsapp\.com|u\.wechat\.com|weixin\.qq\.com|t\.me|line\.me)\/\S+|weixin:\/\/\S+/gi;
const WEBSITE =
  /(?:https?:\/\/|www\.)[^\s|,;<>]+|(?<!\S)[a-z\d-]{2,63}(?:\.[a-z\d-]{2,63})?\.(?:com|net|org|cn|io|example)(?:\.[a-z]{2})?(?!\S)/gi;
const PHONE =
  /(?<![a-z\d-])\(?\+? ?\(?\d[\d ().\p{Pd}]{5,60}\d(?:\/\d{1,4}(?!\d| ?\d))*(?:,? ?\(?(?:ext|x|转|轉|分机|分機|#)[.: ]{0,2}\d{1,5}\)?)?/giu;

const NOT_A_PHONE = /\b(?:vat|p\.iva|iban|abn|registered|reg\.? no)\b.*\d{3}|[银农工建]行:/i;
const WITHOUT_A_COLON = /^(?:微信号?|we ?chat|skype)\s+(?=[a-z])/i;

const digitCount = (text) => text.replace(/\D/g, '').length;

/** With no label, a number must not be a postcode, a date or a range of years. */
const looksLikePhone = (text) => digitCount(text) >= (/^\(?\+/.test(text) ? 8 : 9) && !/^\d{5}-\d{4}$/.test(text);

const LONGEST_NUMBER = 17;

/** Two numbers with only a space between part where their halves are most alike. */
function splitRun(run) {
  const total = digitCount(run.replace(/[^\d ().+\p{Pd}].*/u, ''));
  const unevenness = ({ index }) => Math.abs(2 * digitCount(run.slice(0, index)) - total);
  const [gap] = [...run.matchAll(/ /g)].sort((a, b) => unevenness(a) - unevenness(b));
  return total > LONGEST_NUMBER && gap ? [run.slice(0, gap.index), run.slice(gap.index + 1)] : [run];
}

/** Text recognition takes 1 for l and 0 for O. */
const withDigits = (text) =>
  text.replace(/(?<![a-z])(?:[lIO](?=\d\d)|(?<=\d\d)[lIO])(?![a-z])/gi, (letter) => (/o/i.test(letter) ? '0' : '1'));

/** The line as `{ label, kinds, text }` for each label in it, after the part that has none. */
function splitAtLabels(line) {
  const parts = [{ label: '', start: 0 }, ...[...line.matchAll(LABEL)].map(({ 0: label, index }) => ({ label, start: index }))];
  return parts.map(({ label, start }, at) => ({
    label,
    kinds: IS_LABEL.flatMap(([kind, words]) => (words.test(label) ? kind : [])),
    text: line.slice(start + label.length, parts[at + 1]?.start).replace(/^[\s|•·]+|[\s|•·,;/]+$/g, ''),
  }));
}

function readPart({ label, kinds, text }) {
  const found = [];
  const is = (kind) => kinds.includes(kind);
  const named = ['name', 'company', 'role', 'other'].find(is);
  if (named && !is('phone') && !is('email')) return [{ kind: named, text: named === 'other' ? label + text : text }];
  if (NOT_A_PHONE.test(label + text) && !is('fax') && !/\+\d/.test(text)) return [{ kind: 'other', text }];
  if (is('fax') && !is('phone')) return [{ kind: 'other', text: label + text }];

  let rest = text;
  const take = (pattern, toItems) => (rest = rest.replace(pattern, (match) => (found.push(...toItems(match)), '|')));
  const item = (kind) => (value) => ({ kind, text: value });
  take(CHAT_LINK, (link) => [item('handle')(link)]);
  take(EMAIL, (written) =>
    splitEmails(written.replace('. ', '.')).map((email) => item(emailSchema.safeParse(email).success ? 'email' : 'other')(email)),
  );
  take(/(?<!\S)@[\w.]{2,40}/g, (name) => [item('handle')(name)]);
  if (is('handle') && !is('phone') && !/^\(?\+/.test(text)) return found.length ? found : [{ kind: 'handle', text, label }];
  take(WEBSITE, (site) => [item('website')(site.replace(/[.)]+$/, ''))]);

  const isPhone = (number) => (is('phone') ? digitCount(number) >= 7 : looksLikePhone(number));
  rest = (is('phone') ? withDigits(rest) : rest).replace(PHONE, (number, at, whole) => {
    if (!isPhone(number)) return number;
    const remark = whole.slice(at + number.length);
    const isFax = /^ ?\(?(?:fax|传真)/i.test(remark) && !is('phone');
    found.push(...(isFax ? [item('other')(`Fax: ${number.trim()}`)] : splitRun(number.trim()).map(item('phone'))));
    if (is('handle') || /^ ?\(.{0,10}(?:微信|we ?chat|whats ?app)/i.test(remark))
      found.push({ kind: 'chatNumber', text: number.trim() });
    return '|';
  });
  // What stands beside a number or an address, such as "(mobile)", only describes it.
  const leftOver = found.length ? rest.replace(/\([^()]{0,30}\)|mailto:/gi, '') : label + rest;
  return [...found, { kind: label && !found.length ? 'other' : 'text', text: leftOver }];
}

const LABEL_ALONE = new RegExp(`^${ONE_LABEL}(?<=..):?$`, 'i');

/** Text recognition puts a label and its value on two lines. */
export const isLabelAlone = (line) => LABEL_ALONE.test(line);

/** The line's items, as `{ kind, text }`. Kind `text` is what is still to be placed, and `other` what has no field. */
export const readLine = (line) =>
  splitAtLabels(line.replace(WITHOUT_A_COLON, '$&:')).flatMap((part) => (part.text ? readPart(part) : []));
