// Which of a card's unlabelled phrases are the name, the company and the role.
import { fold } from '../../text.js';
import { ADDRESS, FAMILY_NAME, FREE_MAIL, HONORIFIC, LEGAL_FORM, LETTERS_AFTER_A_NAME, ROLE, TRADE } from './words.js';

const HAN = /\p{Script=Han}/u;
const LATIN_NAME =
  /^\p{Lu}[\p{L}'’.-]*,?(?: \(?(?:\p{Lu}[\p{L}'’.-]*|van|von|der|den|de|da|dos|di|del|la|bin|binti|al)\)?){0,4}$/u;
const HAN_NAME = /^(?:\p{Script=Han} ?){2,4}$/u;

const lettersOf = (text) => fold(text).replace(/[^\p{L}\d]/gu, '');
const wordsOf = (text) => fold(text).match(/\p{L}{2,}/gu) ?? [];
const sharesWord = (text, clues) => wordsOf(text).some((word) => clues.some((clue) => clue.includes(word)));

export const isRole = (text) => ROLE.test(bareName(text)) && !LEGAL_FORM.test(text) && text.length <= 60 && !/\d/.test(text);

export const bareName = (text) => text.replace(HONORIFIC, '').replace(LETTERS_AFTER_A_NAME, '');

function nameScore(text, { mailboxes, domains }, neighbours) {
  const name = bareName(text);
  const isShaped = HAN.test(name) ? HAN_NAME.test(name) : LATIN_NAME.test(name);
  if (!isShaped || [ROLE, LEGAL_FORM].some((words) => words.test(name))) return 0;
  const clues = [
    [name !== text, 3],
    [FAMILY_NAME.test(name) && name.length <= 5, 3],
    [HAN.test(name) && !FAMILY_NAME.test(name), -1],
    [sharesWord(name, mailboxes), wordsOf(name).length > 1 || HAN.test(name) ? 3 : 2],
    [wordsOf(name).length === 2 || wordsOf(name).length === 3, 1],
    [neighbours.some(isRole), 2],
    [isRole(neighbours[1] ?? ''), 1],
    [domains.some((domain) => domain.startsWith(lettersOf(name))), -3],
    [TRADE.test(name) || ADDRESS.test(name), -3],
  ];
  return clues.reduce((score, [holds, points]) => score + (holds ? points : 0), 1);
}

function companyScore(text, { domains }) {
  const isInDomain = wordsOf(text).some((word) => word.length > 2 && domains.some((domain) => domain.includes(word)));
  if (LEGAL_FORM.test(text)) return 6 + Number(isInDomain) - 3 * Number(/\d{2}/.test(text) && ADDRESS.test(text));
  if (isRole(text) || text.length > 60 || (ADDRESS.test(text) && !isInDomain)) return 0;
  return (
    3 * Number(isInDomain) + 2 * Number(TRADE.test(text)) + Number(!/[\d:,!]|\s\p{Ll}{4}/u.test(text) && wordsOf(text).length > 0)
  );
}

/** The first with the highest score above zero. Latin letters win a tie, since the importer may not read Chinese. */
function best(phrases, scoreOf) {
  const scored = phrases.map((text, at) => ({ text, score: scoreOf(text, at) })).filter(({ score }) => score > 0);
  const rank = ({ text, score }) => score + (HAN.test(text) ? 0 : 0.5);
  return scored.reduce((first, other) => (rank(other) > rank(first) ? other : first), scored[0])?.text ?? null;
}

/** Fills in the `name`, `company` and `role` that no label gave. Emails and the website say who is who. */
export function findWho(phrases, { emails, website, ...labelled }) {
  const hosts = [...emails.map((email) => email.split('@')[1]), website?.replace(/^(?:https?:\/\/)?(?:www\.)?/i, '') ?? ''];
  const clues = {
    mailboxes: emails.map((email) => lettersOf(email.split('@')[0])),
    domains: hosts.filter((host) => host && !FREE_MAIL.test(host.toLowerCase())).map((host) => lettersOf(host.split('.')[0])),
  };
  const name =
    labelled.name ?? best(phrases, (text, at) => nameScore(text, clues, [phrases[at - 1] ?? '', phrases[at + 1] ?? '']));
  const isOtherName = (text) => HAN_NAME.test(text) && FAMILY_NAME.test(text);
  const company =
    labelled.company ?? best(phrases, (text) => (text === name || isOtherName(text) ? 0 : companyScore(text, clues)));
  const role = labelled.role ?? best(phrases, (text) => Number(text !== company && isRole(text)));
  return { name, company, role };
}
