// Another copy of a person's data on this device, brought into the open account row by row.
import { mergeCards, withTimes } from '../cards/ownCard.js';
import { OWN_CARD } from '../cards/publicCard.js';
import { adding, derivedId } from '../records/edits.js';
import { readPayload } from '../records/reading.js';
import { sameContent } from '../records/validation.js';
import { weigh } from '../sync/conflict.js';

const contentOf = (row) => (row && !row.deleted ? readPayload(row.entity, row.payload) : null);

/** The copy's secret stays behind, since its codes were given out for another account. */
function cardEdit(theirs, mine) {
  const [own, other] = [mine ?? theirs, theirs].map((row) => withTimes(row.payload, row.updatedAt));
  return { ...OWN_CARD, original: mine?.payload ?? null, fields: mergeCards(own, other) };
}

/**
 * The edits that bring in the copy's Row `theirs`, which also says whether it `isUnsent`, and from which `base`.
 * `mine` is the open account's Row, if it has one. The later version stands, and the other goes to Review.
 * `isSameAccount` says that both are the server's one account, whose history has already dealt with what it acknowledged.
 */
export function carryingEdits(theirs, mine, isSameAccount) {
  const { entity, id, isUnsent } = theirs;
  if (entity === OWN_CARD.entity) return [cardEdit(theirs, mine)];
  const [payload, standing] = [contentOf(theirs), contentOf(mine)];
  if (sameContent(payload, standing)) return [];

  const replacing = (original) => [
    { entity, id, original, restores: true, revives: true, ...(payload ? { fields: payload } : { remove: true }) },
  ];
  if (!mine || (isUnsent && mine.updatedAt === theirs.baseUpdatedAt)) return replacing(standing);
  const base = isSameAccount && theirs.base ? readPayload(entity, theirs.base) : null;
  if (theirs.updatedAt > mine.updatedAt) return replacing(base);

  if (entity === 'replacedVersion' || (isSameAccount && !isUnsent) || !weigh(entity, null, payload, standing).isKept) return [];
  const version = { entity, entityId: id, payload, base, deleted: !payload, editedAt: theirs.updatedAt };
  return [adding('replacedVersion', derivedId(id, 'copy', theirs.updatedAt), version)];
}
