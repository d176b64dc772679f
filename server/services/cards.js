// Public cards. Only approved fields are ever stored.
import { z } from 'zod';
import { approvedFields, CARD_TOKEN, cardFieldsSchema, validateOwnCard } from '#common/cards/publicCard.js';
import { instantSchema } from '#common/records/fieldKinds.js';
import { sameContent } from '#common/records/validation.js';
import { readInput, Refusal } from '../refusal.js';
import { cardOf, changeAccount } from './accountRow.js';
import { commit } from './history.js';

const cardInput = z.object({
  fields: cardFieldsSchema,
  visibleKeys: z.array(z.string('This must be a list of keys.'), 'This must be a list of keys.'),
  updatedAt: instantSchema,
  baseUpdatedAt: instantSchema.nullish(),
});

const toCard = (values, visibleKeys, stamp) => ({
  fields: approvedFields(values, visibleKeys),
  visibleKeys,
  updatedAt: new Date(stamp).toISOString(),
});

/** The card that stands once `sent` meets `stored`: `stored` itself if nothing changes. */
function merge(stored, sent) {
  if (!stored) return toCard(sent.values, sent.visibleKeys, sent.stamp);
  const storedStamp = Date.parse(stored.updatedAt);
  const isOlder = sent.stamp < storedStamp;
  if (sent.base === undefined && isOlder) return stored;

  // A field that either device switched off stays off.
  const isConflict = sent.base !== undefined && sent.base !== stored.updatedAt;
  const visibleKeys = isConflict ? sent.visibleKeys.filter((key) => stored.visibleKeys.includes(key)) : sent.visibleKeys;
  const card = toCard(isConflict && isOlder ? stored.fields : sent.values, visibleKeys, Math.max(sent.stamp, storedStamp + 1));
  const isRepeat = (isConflict || sent.stamp === storedStamp) && sameContent({ ...card, updatedAt: stored.updatedAt }, stored);
  return isRepeat ? stored : card;
}

export function createCards({ database, clock, randomText }) {
  return {
    async put(known, input) {
      const { fields, visibleKeys, updatedAt, baseUpdatedAt } = readInput(cardInput, input);
      const { payload, errors } = validateOwnCard({ values: fields, visibleKeys });
      if (errors) throw new Refusal('invalid', { message: Object.values(errors)[0] });

      return changeAccount(database, known, async (transaction, account) => {
        const stored = cardOf(account);
        const card = merge(stored, { ...payload, stamp: Math.min(Date.parse(updatedAt), clock.now()), base: baseUpdatedAt });
        const head = account.head + 1;
        if (card !== stored)
          await commit(transaction, account, { head, card: JSON.stringify(card), card_version: head }, randomText);
        return card;
      });
    },

    async find(cardToken) {
      const owner =
        CARD_TOKEN.test(cardToken) &&
        (await database.query.selectFrom('accounts').select('card').where('card_token', '=', cardToken).executeTakeFirst());
      if (!owner?.card) throw new Refusal('not_found', { message: 'There is no such card.' });
      return cardOf(owner);
    },
  };
}
