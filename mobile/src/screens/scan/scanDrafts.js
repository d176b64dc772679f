// What is scanned waits as a draft of the contact form, so that it outlasts the next code, a restart and a full plan.
import { contactFromCard } from '#common/cards/scannedCard.js';
import { toTyped } from '#common/input/typedInput.js';
import { besideDraft, draftKeyOf } from '#components/form/useDraft.js';
import { newId } from '#services/ids.js';
import { keepDraft } from '#store/commands/save.js';

const NOTE = 'These details are from the scanned code. They have not been saved yet.';

/** A draft of a new contact with these `fields`. */
export const contactDraft = (fields) => ({
  route: { name: 'ContactEdit', params: besideDraft({}) },
  entity: 'contact',
  title: fields.name,
  note: NOTE,
  parts: { contact: { id: newId(), typed: toTyped('contact', fields) } },
});

/** It holds the approved fields as its `card`, until the contact form changes it. */
export const cardDraft = (card, exhibitionId) => ({ ...contactDraft({ ...contactFromCard(card), exhibitionId }), card });

export function withTyped(draft, values) {
  const { id, typed } = draft.parts.contact;
  return { ...draft, title: values.name ?? draft.title, parts: { contact: { id, typed: { ...typed, ...values } } } };
}

export const keep = (draft) => keepDraft(draftKeyOf(draft.route), draft);
export const drop = (draft) => keepDraft(draftKeyOf(draft.route), null);

export const selectScanDrafts = (state) =>
  [...state.drafts.values()].filter(({ parts }) => !parts?.contact?.original && parts?.contact?.typed.source === 'scan');
