import { labelled, parent, required } from '../fieldKinds.js';

export const contactProduct = {
  label: 'Product link',
  fields: labelled({ contactId: ['Contact', required(parent('contact'))], productId: ['Product', required(parent('product'))] }),
};
