import {
  bookkeeping,
  currency,
  decimal,
  instant,
  labelled,
  line,
  notes,
  parent,
  quantity,
  rating,
  reference,
  required,
} from '../fieldKinds.js';

export const product = {
  label: 'Product',
  titleField: 'name',
  fields: labelled({
    exhibitionId: ['Exhibition', required(parent('exhibition'))],
    supplierExhibitorId: ['Supplier', reference('exhibitor')],
    name: ['Name', required(line())],
    price: ['Indicative price', decimal()],
    currency: ['Currency', currency()],
    moq: ['MOQ', quantity()],
    moqUnit: ['Unit', line()],
    interest: ['Interest level', rating(5, 3)],
    notes: ['Notes', notes()],
    createdAt: ['Added', bookkeeping(instant())],
  }),
  crossCheck: ({ price, currency: code }) => price != null && !code && { currency: 'Choose a currency for the price.' },
};
