import { flag, instant, labelled, line, reference, required, snapshot } from '../fieldKinds.js';

/**
 * An edit that was overwritten unseen, kept for Review. `base` is the version that it began from, where that is known.
 * One that `isHeld` is no edit: it is a deleted record that Review may yet bring back, and `editedAt` is its delete.
 */
export const replacedVersion = {
  label: 'Replaced edit',
  fields: labelled({
    entity: ['Kind', required(line())],
    entityId: ['Record', required(reference())],
    payload: ['Edit', snapshot()],
    base: ['Before', snapshot()],
    deleted: ['Deleted', flag()],
    isHeld: ['Held', flag()],
    editedAt: ['Edited', instant()],
  }),
};
