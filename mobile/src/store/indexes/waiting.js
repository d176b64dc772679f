// People who are typed or scanned, and not saved yet.

/** The draft of a new contact, as `{ id, typed }`, that passes `isWanted`. Of several, the last. */
export const selectWaitingContact = (state, isWanted) =>
  [...state.drafts.values()]
    .map(({ parts }) => parts?.contact)
    .findLast((contact) => contact?.id && !contact.original && isWanted(contact));
