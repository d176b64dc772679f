import { fold, tagKey, uniqueTags } from '#common/text.js';
import { derive, selectAll } from '../records/selectors.js';

/** The tags in use as `{ key, tag, count }`, most used first, each in its oldest spelling. */
export const selectTags = derive([selectAll('contact')], (contacts) => {
  const bySpelling = new Map();
  for (const { tags } of contacts.values()) for (const tag of tags) bySpelling.set(tag, (bySpelling.get(tag) ?? 0) + 1);
  const byKey = new Map();
  for (const [tag, count] of bySpelling) {
    const key = tagKey(tag);
    byKey.set(key, { key, tag: byKey.get(key)?.tag ?? tag, count: (byKey.get(key)?.count ?? 0) + count });
  }
  return [...byKey.values()].sort((a, b) => b.count - a.count);
});

/** The tags, each once, spelled as they already are elsewhere. `known` is from `selectTags`. */
export const spellAsKnown = (tags, known) =>
  uniqueTags(tags).map((tag) => {
    const wanted = tagKey(tag);
    return known.find(({ key }) => key === wanted)?.tag ?? tag;
  });

/** Those of the `known` tags that hold what has been typed so far. */
export function tagsMatching(typed, known) {
  const wanted = fold(typed.trim());
  return known.filter(({ key }) => fold(key).includes(wanted));
}
