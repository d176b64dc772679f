// What a spreadsheet would run as a formula, or round as a number, gets a leading apostrophe. A date stays a date.
const FORMULA = /\s*[=+\-@＝＋－＠]|[\t\r]/;
const NUMBER = /(?!\d{4}-\d\d-\d\d$)[\s($€£¥.]*\d[\d\s.,:/()%eE+-]*$/;
// Text that only looks guarded is guarded too, so that reading it back takes off no apostrophe of the user's.
const NEEDS_GUARD = new RegExp(`^'*(?:${FORMULA.source}|${NUMBER.source})`);

// A spreadsheet that is set to another separator starts a cell here too.
const INNER_FORMULA = /(?<=[,;\t\r\n])(?='* *(?:=|[+\-@][\w.]*[(|]))/g;
const INNER_GUARD = new RegExp(`${INNER_FORMULA.source}'`, 'g');

export const guarded = (text) => (NEEDS_GUARD.test(text) ? `'${text}` : text).replace(INNER_FORMULA, "'");

export function unguarded(written) {
  const cell = written.replace(INNER_GUARD, '');
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
