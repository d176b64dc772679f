import { flag, instant, labelled, line, reference, required, snapshot } from '../fieldKinds.js';

/**
 * An edit that was overwritten unseen, kept for Review. `base` is the version that it began from, where that is known.
 * One that `isHeld` is no edit: it is a deleted record that Review may yet bring back, and `editedAt` is its delete.
 * With no payload it says that this delete was taken back, and stays with the record, for devices that hold what went with it.
 * `heldBy` is a device that disputes the delete with something that it has not been able to send.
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
    heldBy: ['Held by', line()],
    editedAt: ['Edited', instant()],
  }),
};
