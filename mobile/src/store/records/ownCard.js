import { NEW_CARD, OWN_CARD } from '#common/cards/publicCard.js';
import { fieldsToKeep } from '#common/cards/scannedCard.js';

const LOOKUP_MS = 3000;

/** The OwnCard, with `updatedAt` once it has been stored. */
export const selectOwnCard = (state) => state.records[OWN_CARD.entity].get(OWN_CARD.id) ?? NEW_CARD;

/** Resolves with the fields of a scanned card that may be shown and stored. With no answer from the server, the scan stands. */
export const lookUpCard =
  ({ cardToken, fields }) =>
  async (_dispatch, _getState, { api }) =>
    fieldsToKeep(fields, await api.cards.get(cardToken, { timeout: LOOKUP_MS }).catch(() => null));
