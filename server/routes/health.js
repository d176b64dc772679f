export const healthRoutes = [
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
