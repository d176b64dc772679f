import { toUser } from '../services/accountRow.js';

export const accountRoutes = [
  { method: 'get', path: '/me', handle: (_services, { account }) => ({ body: toUser(account) }) },
  { method: 'get', path: '/export', handle: ({ exportAccount }, { account }) => ({ pieces: exportAccount(account) }) },
  {
    method: 'delete',
    path: '/account',
    async handle({ accounts, erasure }, { account }) {
      await accounts.remove(account);
      await erasure.carryOn();
      return { status: 204 };
    },
  },
];
