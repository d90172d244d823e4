export function buildUser(overrides = {}) {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    displayName: 'Climber',
    email: 'climber@example.com',
    authProvider: 'email',
    noticeAccountLinked: false,
    weatherEntitled: false,
    adsRemoved: false,
    shareEnabled: false,
    shareIntervalMin: 5,
    shareUrl: 'https://shirube.test/share/k3VqT0aZr8mWb2LdXc9xTe',
    ...overrides,
  };
}

export const OTHER_USER_ID = '22222222-2222-4222-8222-222222222222';
