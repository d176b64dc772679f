import { bookkeeping, instant, labelled, line, notes, required } from '../fieldKinds.js';

export const template = {
  label: 'Template',
  titleField: 'name',
  fields: labelled({
    name: ['Name', required(line())],
    subject: ['Subject', line()],
    body: ['Message', required(notes())],
    replaces: ['Replaces', bookkeeping(line())],
    createdAt: ['Added', bookkeeping(instant())],
  }),
};
