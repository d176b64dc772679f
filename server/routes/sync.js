import { LIMITS } from '#common/limits.js';
import { Refusal } from '../refusal.js';

export const syncRoutes = [
  {
    method: 'get',
    path: '/sync/pull',
    isCompact: true,
    async handle({ sync }, { account, query: { maxBytes, ...query }, ...caller }) {
      return { body: await sync.pull(account, { ...query, maxBytes: maxBytes === undefined ? null : Number(maxBytes) }, caller) };
    },
  },
  {
    method: 'post',
    path: '/sync/push',
    isCompact: true,
    takesTurns: true,
    bodyBytes: LIMITS.requestBytes,
    async handle({ sync }, { account, body }) {
      const answer = await sync.push(account, body);
      const refused = answer.results.find(({ status }) => status === 'over_limit');
      return refused ? new Refusal('over_limit', { message: refused.message, details: answer }).answer : { body: answer };
    },
  },
];
