// The folded text that finds each record: its own, and that of the records that people remember it by.
import { searchText } from '../../../common/search.js';
import { derive, NONE, selectAll, selectLinksByContact, selectMeetingsByContact } from './records.js';

const textOf = (entity, record) => (record ? searchText(entity, record) : '');

function remembered(joinTexts) {
  const texts = new WeakMap();
  return (record) => texts.get(record) ?? texts.set(record, joinTexts(record).join('\n')).get(record);
}

const exhibitorText = (exhibitor) => textOf('exhibitor', exhibitor);

/** By entity, a selector of a function from a record to its text. */
export const selectTextOf = {
  exhibitor: () => exhibitorText,
  product: derive([selectAll('exhibitor')], (exhibitors) =>
    remembered((product) => [textOf('product', product), exhibitorText(exhibitors.get(product.supplierExhibitorId))]),
  ),
  contact: derive(
    [selectAll('exhibitor'), selectAll('product'), selectMeetingsByContact, selectLinksByContact],
    (exhibitors, products, meetings, links) =>
      remembered((contact) => [
        textOf('contact', contact),
        exhibitorText(exhibitors.get(contact.exhibitorId)),
        ...(meetings.get(contact.id) ?? NONE).map((meeting) => textOf('meeting', meeting)),
        ...(links.get(contact.id) ?? NONE).map((link) => textOf('product', products.get(link.productId))),
      ]),
  ),
};
