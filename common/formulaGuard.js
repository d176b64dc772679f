// What a spreadsheet would run as a formula, or round as a number, gets a leading apostrophe. A date stays a date.
const FORMULA = /\s*[=+\-@＝＋－＠]|[\t\r]/;
const NUMBER = /(?!\d{4}-\d\d-\d\d$)[\s($€£¥.]*\d[\d\s.,:/()%eE+-]*$/;
// Text that only looks guarded is guarded too, so that reading it back takes off no apostrophe of the user's.
const NEEDS_GUARD = new RegExp(`^'*(?:${FORMULA.source}|${NUMBER.source})`);

export const guarded = (text) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguarded = (cell) => (cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell);
