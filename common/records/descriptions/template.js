import { bookkeeping, instant, labelled, line, notes, required } from '../fieldKinds.js';

export const template = {
  label: 'Template',
  titleField: 'name',
  fields: labelled({
    name: ['Name', required(line())],
    subject: ['Subject', line()],
    body: ['Message', notes()],
    createdAt: ['Added', bookkeeping(instant())],
  }),
};
