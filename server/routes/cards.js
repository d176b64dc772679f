export const cardRoutes = [
  {
    method: 'put',
    path: '/cards/me',
    handle: async ({ cards }, { account, body }) => ({ body: await cards.put(account, body) }),
  },
  { method: 'get', path: '/cards/:token', handle: async ({ cards }, { params }) => ({ body: await cards.find(params.token) }) },
];
