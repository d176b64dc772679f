export const serverRoutes = [
  { method: 'get', path: '/about', isPublic: true, handle: ({ about }) => ({ body: about }) },
  {
    method: 'get',
    path: '/health',
    isPublic: true,
    async handle({ checkHealth }) {
      await checkHealth();
      return { body: { status: 'ok' } };
    },
  },
];
