// Joins two notes or two lists that began from one `base`, which is null where it is not known.
import { diff3Merge } from 'node-diff3';

/** What either side added, without what either removed. */
export function joinLists(base, first, second) {
  const isRemoved = (item) => base?.includes(item) && !(first.includes(item) && second.includes(item));
  return [...new Set([...first, ...second])].filter((item) => !isRemoved(item));
}

// Whole sentences are compared, since words mixed from two would say what nobody wrote.
const GAP = /(\s*\n\s*|(?<=[.!?]) +|(?<=[。！？；]))/;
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

/** A passage that both sides changed: `o` is the base's sentences, and `a` and `b` theirs. */
function joinPassage({ o, a, b }) {
  const rewritten = o.filter((sentence) => !a.includes(sentence) && !b.includes(sentence));
  const isContinuedIn = (side, start) => side.some((sentence) => continuation(sentence, start) !== null);
  const continued = rewritten.filter((start) => isContinuedIn(a, start) && isContinuedIn(b, start));
  const withoutStart = (sentence) =>
    continued.map((start) => continuation(sentence, start)).find((rest) => rest !== null) ?? sentence;
  return {
    sentences: joinLists(o, a, b).map((sentence) => (a.includes(sentence) ? sentence : withoutStart(sentence))),
    isClean: continued.length === rewritten.length,
  };
}

/** Words that had no full stop must not run on into the other side's. */
const gapAfter = (text, gap = '\n') => (gap.includes('\n') || /[.!?。！？；]/.test(text.at(-1)) ? gap : '\n');

/** Gives the `text` with both sides' changes and their shared text once. It `isClean` unless both rewrote one sentence. */
export function joinNotes(base, first, second) {
  const gaps = new Map();
  const [b, o, a] = [second, base, first].map((text) => sentencesOf(text, gaps));
  const passages = diff3Merge(a, o, b).map(({ ok, conflict }) => (ok ? { sentences: ok, isClean: true } : joinPassage(conflict)));
  const text = passages
    .flatMap(({ sentences }) => sentences.filter(Boolean))
    .reduce((before, sentence) => (before ? before + gapAfter(before, gaps.get(sentence)) : '') + sentence, '');
  return { text: text || null, isClean: passages.every(({ isClean }) => isClean) };
}
