import {
  bookkeeping,
  currency,
  decimal,
  instant,
  labelled,
  line,
  list,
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
    terms: ['Terms', line()],
    interest: ['Interest level', rating(5, 3)],
    notes: ['Notes', notes()],
    // Null until the price is changed: the first one is as old as the product.
    pricedAt: ['Price noted', bookkeeping(instant())],
    // Lines such as `2027-04-15 USD 4.50`, which read as they are in Review and in a spreadsheet.
    earlierPrices: ['Earlier prices', bookkeeping(list('line'))],
    createdAt: ['Added', bookkeeping(instant())],
  }),
  crossCheck: ({ price, currency: code }) => price != null && !code && { currency: 'Choose a currency for the price.' },
};
