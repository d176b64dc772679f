// The lines of a paper card or a mail signature, as text recognition or a mail app copies them.
import { plainCharacters } from '../../text.js';
import { isLabelAlone, readLine } from './reach.js';
import { bareName, findWho, isRole } from './who.js';
import { ADDRESS, DEPARTMENT, FAMILY_NAME, FILLER, LEGAL_FORM, TRADE } from './words.js';

const BETWEEN_PHRASES = /[|•·\t]|\s[/\p{Pd}]\s/u;
// As in "王丽 Lily Wang" or "Lily Wang (王丽)".
const BETWEEN_SCRIPTS = /(?<=\p{Script=Han}) \(?(?=\p{Script=Latin}{2})|(?<=[\p{Script=Latin}.]) \(?(?=\p{Script=Han})/u;
const ROLE_THEN_NAME = /^(\p{Script=Han}{2,}) ((?:\p{Script=Han} ?){2,3})$/u;
const NAME_THEN_ROLE = /^((?:\p{Script=Han} ?){2,3}) (\p{Script=Han}{2,}.*)$/u;

const tidy = (text) => text.replace(/^[\s,;:<>*_=~-]+|[\s,;:<>*_=~-]+$/g, '').replace(/^([^(]*)\)$/, '$1');

/** "Ana Reis, Export Manager at Lumo Lda" says three things. A company's own comma, as in "Co., Ltd.", parts nothing. */
function splitAtRole(phrase) {
  const [, name, role] = phrase.match(NAME_THEN_ROLE) ?? [];
  if (role && isRole(role) && !isRole(name)) return [name, role];
  const [, before, lastName] = phrase.match(ROLE_THEN_NAME) ?? [];
  if (before && isRole(before) && FAMILY_NAME.test(lastName)) return [lastName, before];
  const parts = phrase.split(/,\s|\s(?:at|@)\s/);
  const at = parts.findIndex(isRole);
  if (at < 0 || parts.length === 1 || ADDRESS.test(phrase)) return [phrase];
  const after = parts.slice(at + 1).join(', ');
  const isCompanyAfter = !isRole(after) || /\s(?:at|@)\s/.test(phrase);
  return [parts.slice(0, at).join(', '), ...(isCompanyAfter ? [parts[at], after] : [parts.slice(at).join(', ')])];
}

const toPhrases = (text) =>
  text
    .split(BETWEEN_PHRASES)
    .flatMap((phrase) => phrase.split(BETWEEN_SCRIPTS))
    .flatMap((phrase) => [phrase.replace(DEPARTMENT, ''), ...(phrase.match(DEPARTMENT) ?? [])])
    .flatMap(splitAtRole)
    .map(tidy)
    .filter((phrase) => /[\p{L}\d]/u.test(phrase) && !FILLER.test(phrase));

/** A long company name wraps, and the next line is no name by itself: "CO., LTD.", "APPLIANCE CO., LTD." or "LOGISTICS". */
function continues(last, line) {
  const [, word = '', form] =
    line.match(/^(\p{Lu}+\b)?? ?(co\.?,? ?ltd\.?|CO\.?,? ?LTD\.?|Co\.?,? ?Ltd\.?|LIMITED|Limited|(?:股份)?有限公司)?$/u) ?? [];
  if (!last || LEGAL_FORM.test(last) || /[\d@:]/.test(last)) return false;
  return word ? /^[\p{Lu} &.-]+$/u.test(last) && !isRole(last) && (form ? TRADE.test(last) : TRADE.test(word)) : Boolean(form);
}

function joinWrapped(lines) {
  const joined = [];
  for (const line of lines) {
    const isValue = /^[+(\d]/.test(line) && isLabelAlone(joined.at(-1) ?? '');
    joined.push(isValue || continues(joined.at(-1), line) ? `${joined.pop()} ${line}` : line);
  }
  return joined;
}

export function readCardText(lines) {
  const items = joinWrapped(
    lines.map((line) =>
      plainCharacters(line)
        .replace(/\s{3,}/g, '\t')
        .trim(),
    ),
  )
    .flatMap(readLine)
    .flatMap((item) => (item.kind === 'text' ? toPhrases(item.text).map((text) => ({ kind: 'text', text })) : item));
  const all = (kind) => [...new Set(items.filter((item) => item.kind === kind).map(({ text }) => text))];
  const [[chatName], [website = null], [name], [company], [role]] = ['handle', 'website', 'name', 'company', 'role'].map(all);
  const handle = chatName ?? all('chatNumber')[0] ?? null;
  const [emails, phones] = [all('email'), all('phone')];
  const who = findWho(all('text'), { emails, website, name, company, role });

  const placed = new Set([...emails, ...phones, handle, website, ...Object.values(who)]);
  const notes = items.filter(({ text }) => !placed.has(text)).map(({ label = '', text }) => label + text);
  return {
    ...who,
    name: who.name && bareName(who.name).replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, ''),
    emails,
    phones,
    handle,
    website,
    notes: notes.join('\n') || null,
  };
}
