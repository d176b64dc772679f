// Joins two notes or two lists that began from one `base`, which is null where it is not known.
import { diffIndices } from 'node-diff3';

/** What either side added, without what either removed. */
export function joinLists(base, first, second) {
  const isRemoved = (item) => base?.includes(item) && !(first.includes(item) && second.includes(item));
  return [...new Set([...first, ...second])].filter((item) => !isRemoved(item));
}

// Whole sentences are compared, since words mixed from two would say what nobody wrote.
// A full stop ends none after a title, an initial or a list's number, or before a small letter or a digit.
const GAP = /(\s*\n\s*|(?<=[!?]) +|(?<=\.)(?<!\b(?:Mrs?|Ms|Dr|Prof|St|Co|No|[A-Z])\.|^ *\d+\.) +(?![ a-z\d])|(?<=[。！？；]))/m;
// Not ".5" or "s", which would change the last word.
const NEW_WORDS = /^[,.;:!?]*(\s+|$)|^[，、。]|^(?=[\u2e80-\uffff])/;

/** Notes in `gaps` the space that stands before each sentence. */
function sentencesOf(text, gaps) {
  const pieces = (text ?? '').trim().split(GAP);
  return pieces.filter((piece, at) => {
    if (at % 2 || !piece) return false;
    if (at) gaps.set(piece, pieces[at - 1]);
    return true;
  });
}

/** What `sentence` adds to the end of `start`, or null if it is not `start` continued. */
function continuation(sentence, start) {
  const rest = sentence.slice(start.length);
  return sentence.startsWith(start) && NEW_WORDS.test(rest) ? rest.replace(NEW_WORDS, '') : null;
}

function sharedStart(a, b) {
  const at = a.findIndex((sentence, index) => sentence !== b[index]);
  return at < 0 ? a.length : at;
}

/** What `side` put in place of the base's sentences from `start` to `end`. Where they repeat, the first is taken for the old. */
function changesOf(base, side) {
  const same = sharedStart(base, side);
  return diffIndices(base.slice(same), side.slice(same)).map(({ buffer1: [at, length], buffer2Content: sentences }) => ({
    side,
    start: same + at,
    end: same + at + length,
    sentences,
  }));
}

/** Changes in the order of the text. Those that overlap, or add at one place, make one passage. */
function passagesOf(changes) {
  const passages = [];
  const isAddition = ({ start, end }) => start === end;
  for (const change of changes.sort((a, b) => a.start - b.start || isAddition(b) - isAddition(a))) {
    const last = passages.at(-1);
    if (last && (change.start < last.end || change.end === last.start))
      Object.assign(last, { end: Math.max(last.end, change.end), changes: [...last.changes, change] });
    else passages.push({ start: change.start, end: change.end, changes: [change] });
  }
  return passages;
}

/** One side's new sentences, then the other's. Only a shared start is left out: further on, the same words may be about another thing. */
function joinPassage({ changes }, base, gaps) {
  const sides = [true, false].map((isFirst) => changes.filter(({ side }) => (side === changes[0].side) === isFirst));
  const [a, b] = sides.map((side) => side.flatMap(({ sentences }) => sentences));
  if (changes.length === 1) return { sentences: a, isClean: true };
  const shared = sharedStart(a, b);
  const [restOfA, restOfB] = [a.slice(shared), b.slice(shared)];
  const rewritten = base.filter((_, at) => sides.every((side) => side.some(({ start, end }) => start <= at && at < end)));
  if (!restOfA.length && !restOfB.length) return { sentences: a, isClean: changes.length === 2 };

  const isContinuedIn = (side, start) => side.some((sentence) => continuation(sentence, start) !== null);
  const continued = rewritten.filter((start) => isContinuedIn(a, start) && isContinuedIn(b, start));
  const withoutStart = (sentence) =>
    continued.map((start) => continuation(sentence, start)).find((rest) => rest !== null) ?? sentence;
  const isInsideRemoval = !rewritten.length && changes.some(({ start, end }) => start < end);
  // What looks like a shared sentence may end in an abbreviation.
  const partsInLine =
    shared > continued.length && restOfA.length > 0 && restOfB.length > 0 && !gaps.get(restOfB[0])?.includes('\n');
  return {
    sentences: [...a, ...restOfB.map(withoutStart)],
    isClean: continued.length === rewritten.length && !isInsideRemoval && !partsInLine,
  };
}

/** Words that had no full stop must not run on into the other side's. */
const gapAfter = (text, gap = '\n') => (gap.includes('\n') || /[.!?。！？；]/.test(text.at(-1)) ? gap : '\n');

/**
 * Gives the `text` with both sides' changes and their shared text once. It `isClean` unless both rewrote one sentence, or
 * one rewrote a sentence that the other has twice.
 */
export function joinNotes(base, first, second) {
  const gaps = new Map();
  const [b, o, a] = [second, base, first].map((text) => sentencesOf(text, gaps));
  const changes = [...changesOf(o, a), ...changesOf(o, b)];
  const isRepeatedIn = (side) => (sentence) => side.indexOf(sentence) !== side.lastIndexOf(sentence);
  let isClean = !changes.some(({ side, start, end }) => o.slice(start, end).some(isRepeatedIn(side === a ? b : a)));
  const sentences = [];
  let done = 0;
  for (const passage of passagesOf(changes)) {
    const joined = joinPassage(passage, o, gaps);
    sentences.push(...o.slice(done, passage.start), ...joined.sentences);
    isClean &&= joined.isClean;
    done = passage.end;
  }
  const text = [...sentences, ...o.slice(done)]
    .filter(Boolean)
    .reduce((before, sentence) => (before ? before + gapAfter(before, gaps.get(sentence)) : '') + sentence, '');
  return { text: text || null, isClean };
}
