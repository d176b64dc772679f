// Public cards. Only approved fields are ever stored, and a token yields only those that its code held.
import { sql } from 'kysely';
import { NIL, v4 as uuid, validate as isUuid } from 'uuid';
import { z } from 'zod';
import { fromShared, instantAfter, mergeCards, shownSince, timeChanges, toShared, withTimes } from '#common/cards/ownCard.js';
import {
  approvedFields,
  CARD_TOKEN,
  cardFieldsSchema,
  cardTimesSchema,
  NEW_CARD,
  validateOwnCard,
} from '#common/cards/publicCard.js';
import { HANDLE_LENGTH, handleOf, readToken } from '#common/cards/token.js';
import { instantSchema } from '#common/records/fieldKinds.js';
import { sameContent } from '#common/records/validation.js';
import { readInput, Refusal } from '../refusal.js';
import { changeAccount, ownersCardOf } from './accountRow.js';
import { commit } from './history.js';

// A device makes one only if it has yet to pull another's. Each adds to the work of a look-up.
const MOST_SECRETS = 12;

const cardInput = z.object({
  fields: cardFieldsSchema,
  visibleKeys: z.array(z.string('This must be a list of keys.'), 'This must be a list of keys.'),
  updatedAt: instantSchema,
  baseUpdatedAt: instantSchema.nullish(),
  changedAt: cardTimesSchema.default({}),
  switchedAt: cardTimesSchema.optional(),
  secret: z.custom((text) => isUuid(text) && text !== NIL, 'This must be a UUID.').optional(),
});

const earlier = (a, b) => (a < b ? a : b);

function checked(card) {
  const { payload, errors } = validateOwnCard(card);
  if (errors) throw new Refusal('invalid', { message: Object.values(errors)[0] });
  return payload;
}

/** For a card that comes with one time for the whole. A key that either side of a conflict has off stays off. */
function mergeWhole(stored, { fields, visibleKeys, updatedAt, baseUpdatedAt }) {
  if (!stored || baseUpdatedAt === stored.updatedAt) return { values: fields, visibleKeys };
  const later = updatedAt < stored.updatedAt ? stored : { fields, visibleKeys };
  const onInBoth = visibleKeys.filter((key) => stored.visibleKeys.includes(key));
  return { values: later.fields, visibleKeys: baseUpdatedAt === undefined ? later.visibleKeys : onInBoth };
}

/** For a card with a time for each key, of which none is kept later than `at`. */
function mergeByKey(before, sent, at) {
  const card = mergeCards(before, sent);
  const upTo = (times) => Object.fromEntries(Object.entries(times).map(([key, time]) => [key, earlier(time, at)]));
  return { ...card, changedAt: upTo(card.changedAt), switchedAt: upTo(card.switchedAt) };
}

/** The card that stands once `sent` meets `stored`: `stored` itself if nothing changes. */
function merge(stored, sent, { now, newSecret }) {
  const before = stored ? fromShared(stored) : withTimes(NEW_CARD);
  const timed = sent.switchedAt && fromShared(sent);
  const claimed = earlier([sent.updatedAt, timed ? shownSince(timed) : ''].sort()[1], now);
  const updatedAt = stored && claimed <= stored.updatedAt ? instantAfter(stored.updatedAt) : claimed;
  const shared = toShared(
    checked(
      timed
        ? mergeByKey(before, timed, updatedAt)
        : timeChanges(before, mergeWhole(stored, { ...sent, updatedAt: claimed }), updatedAt),
    ),
  );
  const secrets = [...new Set([...(stored?.secrets ?? []), sent.secret ?? stored?.secrets?.[0] ?? newSecret()])];
  // The token that came with the account names no keys. It yields those of the first card that have stayed on.
  const firstKeys = stored ? (stored.firstKeys ?? stored.visibleKeys) : sent.secret ? [] : shared.visibleKeys;
  const card = {
    ...shared,
    secrets: secrets.slice(0, MOST_SECRETS),
    firstKeys: firstKeys.filter((key) => shared.visibleKeys.includes(key)),
  };
  return stored && sameContent({ ...card, updatedAt: stored.updatedAt }, stored) ? stored : { ...card, updatedAt };
}

/** What this token may see of the account's card, or null. A code that is newer than the card says more than the card can. */
function cardFor(token, account) {
  const card = ownersCardOf(account);
  if (!card) return null;
  const { keys, since = 0 } =
    token === account.card_token ? { keys: card.firstKeys ?? card.visibleKeys } : (readToken(token, card.secrets ?? []) ?? {});
  if (!keys || since > Date.parse(card.updatedAt)) return null;
  const visibleKeys = card.visibleKeys.filter((key) => keys.includes(key));
  const shown = { fields: approvedFields(card.fields, visibleKeys), visibleKeys, updatedAt: card.updatedAt };
  if (token === account.card_token) return visibleKeys.length ? shown : null;
  // The code's device may hold changes that have yet to arrive, so only what changed after the code overrules it.
  const isNewer = (key) => [card.changedAt[key], card.switchedAt[key]].some((time) => Date.parse(time) > since);
  return { ...shown, newerKeys: keys.filter(isNewer) };
}

export function createCards({ database, clock, randomBytes, randomText }) {
  const newSecret = () => uuid({ random: randomBytes(16) });
  return {
    async put(known, input) {
      const request = readInput(cardInput, input);
      const { values, visibleKeys } = checked({ values: request.fields, visibleKeys: request.visibleKeys });
      const sent = { ...request, fields: approvedFields(values, visibleKeys), visibleKeys };

      return changeAccount(database, known, async (transaction, account) => {
        const stored = ownersCardOf(account);
        const card = merge(stored, sent, { now: new Date(clock.now()).toISOString(), newSecret });
        const head = account.head + 1;
        if (card !== stored)
          await commit(transaction, account, { head, card: JSON.stringify(card), card_version: head }, randomText);
        return card;
      });
    },

    async find(token) {
      const owners = CARD_TOKEN.test(token)
        ? await database.query
            .selectFrom('accounts')
            .select(['card', 'card_token'])
            .where(sql`substr(card_token, 1, ${sql.lit(HANDLE_LENGTH)})`, '=', handleOf(token))
            .execute()
        : [];
      const card = owners.map((owner) => cardFor(token, owner)).find(Boolean);
      if (!card) throw new Refusal('not_found', { message: 'There is no such card.' });
      return card;
    },
  };
}
