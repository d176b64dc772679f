import { labelled, line, reference, required } from '../fieldKinds.js';

/** Says that one record went into another, so that what still points at it can follow. */
export const merge = {
  label: 'Merge',
  fields: labelled({
    entity: ['Kind', required(line())],
    fromId: ['Merged', required(reference())],
    intoId: ['Into', required(reference())],
  }),
};
