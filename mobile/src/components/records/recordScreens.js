/** The screens that show and edit each kind of record. Each takes `{ id }`. */
export const RECORD_SCREENS = {
  exhibition: { open: 'ExhibitionDetail', edit: 'ExhibitionEdit' },
  exhibitor: { open: 'ExhibitorDetail', edit: 'ExhibitorEdit' },
  contact: { open: 'ContactDetail', edit: 'ContactEdit' },
  meeting: { open: 'MeetingEdit', edit: 'MeetingEdit' },
  product: { open: 'ProductDetail', edit: 'ProductEdit' },
};
