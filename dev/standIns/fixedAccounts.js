export const FIXED_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  role: 'client',
  email: 'client@alento.test',
  displayName: 'Sam',
  birthDate: '1994-05-17',
  timeZone: 'Europe/Berlin',
  language: 'en',
  remindersEnabled: true,
  consentedAt: '2027-01-04T09:00:00.000Z',
  createdAt: '2027-01-04T09:00:00.000Z',
  deletionRequestedAt: null,
};

/** The Accounts port without a server: every sign-in succeeds as the same user. */
export const createFixedAccounts = (user = FIXED_USER) => {
  const signIn = async () => ({ accessToken: 'fixed-access', refreshToken: 'fixed-refresh', user });
  return {
    login: signIn,
    code: signIn,
    refresh: signIn,
    deleteRequest: async () => ({
      id: '00000000-0000-4000-8000-000000000002',
      userId: user.id,
      requestedAt: user.createdAt,
      status: 'open',
      completedAt: null,
    }),
  };
};
