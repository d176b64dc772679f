// What a restore from a backup adds to the rules of a push. It forks history, so stamps and numbers repeat, and a
// version is known only by the fingerprint of its content. docs/review.md has the reasons, and docs/sync.md a glossary.
import { z } from 'zod';
import { instantSchema } from '../records/fieldKinds.js';
import { fingerprint, FINGERPRINTS_KEPT } from './fingerprint.js';

const isFingerprintList = (list) => Array.isArray(list) && list.length <= FINGERPRINTS_KEPT && list.every(Number.isSafeInteger);

export const RESTORE_FIELDS = {
  lostSince: instantSchema.nullish(),
  replaces: z.custom(isFingerprintList, `This must be a list of at most ${FINGERPRINTS_KEPT} whole numbers.`).nullish(),
};

/** A restored server may have given the stamp of this change's base to another version. */
export const isBaseInDoubt = (change) => Boolean(change.lostSince);

/** A version that the server once acknowledged, sent back unchanged after a restore. */
export const isRecovery = (change) => isBaseInDoubt(change) && change.base === change.stamp;

/** Content that is in its own lineage has come back, as by Undo, so its fingerprint stands for more than one version. */
const hasComeBack = (payload, lineage) => Boolean(payload && lineage?.includes(fingerprint(payload)));

/** Content that has come back is not the version named if the server has already passed a save that followed that one. */
function overwritesKnowingly({ replaces }, { payload, lineage }) {
  const at = replaces?.lastIndexOf(fingerprint(payload)) ?? -1;
  return at >= 0 && !(hasComeBack(payload, lineage) && replaces.slice(at + 1).some((later) => lineage.includes(later)));
}

/** A phone restored from its own backup has not seen its own later writes. */
export const hasSeenOwnWrite = (change, stored) => !change.replaces || overwritesKnowingly(change, stored);

/** A restore brings old versions together again. One that was already overwritten or put in Review is no news. */
export function isLoserAccountedFor(change, stored, wins) {
  if (wins) return overwritesKnowingly(change, stored) && !(isBaseInDoubt(change) && hasComeBack(stored.payload, stored.lineage));
  return (
    isRecovery(change) && stored.lineage.includes(fingerprint(change.payload)) && !hasComeBack(change.payload, change.replaces)
  );
}

/** The fingerprints of a record's versions that have been overwritten or put in Review, once this change has `passed` these. */
export function lineageAfter(change, stored, passed) {
  // Saves that end where they began, as by Undo, have overwritten that version too.
  const isMadeOnStored = stored && change.base === stored.stamp && !isBaseInDoubt(change);
  const fingerprints = [...new Set(isMadeOnStored ? [stored, ...passed] : passed)].map(({ payload }) => fingerprint(payload));
  return [...new Set([...(stored?.lineage ?? []), ...(change.replaces ?? []), ...fingerprints])].slice(-FINGERPRINTS_KEPT);
}

/** Only a restored phone still waits for the answer to an outdated number. It sends the change again above `lastSeq`. */
export const reusesNumber = (change, lastSeq) => Boolean(change.replaces) && change.seq != null && change.seq < lastSeq;
