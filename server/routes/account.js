import { toUser } from '../services/accountRow.js';

export const accountRoutes = [
  { method: 'get', path: '/me', handle: (_services, { account }) => ({ body: toUser(account) }) },
  { method: 'get', path: '/export', handle: async ({ exportAccount }, { account }) => ({ body: await exportAccount(account) }) },
  {
    method: 'delete',
    path: '/account',
    async handle({ accounts }, { account }) {
      await accounts.remove(account);
      return { status: 204 };
    },
  },
];
