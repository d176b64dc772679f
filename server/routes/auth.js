// The limits per address leave room for a whole hall behind one.
export const authRoutes = [
  {
    method: 'post',
    path: '/auth/sign-up',
    isPublic: true,
    perMinute: 120,
    handle: async ({ auth }, { body }) => ({ status: 201, body: await auth.signUp(body) }),
  },
  {
    method: 'post',
    path: '/auth/sign-in',
    isPublic: true,
    perMinute: 600,
    handle: async ({ auth }, { body }) => ({ body: await auth.signIn(body) }),
  },
  {
    method: 'post',
    path: '/auth/password',
    perMinute: 60,
    handle: async ({ auth }, { body, ...caller }) => ({ body: await auth.changePassword(caller, body) }),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    async handle({ sessions }, request) {
      await sessions.end(request);
      return { status: 204 };
    },
  },
];
