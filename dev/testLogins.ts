/** An account in the Auth emulator. `userId` is also the id of a seeded diver. */
export interface TestLogin {
  userId: string;
  email: string;
  password: string;
  description: string;
}

const PASSWORD = 'reefcall-dev';

export const TEST_LOGINS = {
  diver: { userId: 'sofia', email: 'sofia@example.com', password: PASSWORD, description: 'Sofia, a diver' },
  organiser: {
    userId: 'jonas',
    email: 'jonas@example.com',
    password: PASSWORD,
    description: 'Jonas, an organiser',
  },
  moderator: {
    userId: 'maya',
    email: 'maya@example.com',
    password: PASSWORD,
    description: 'Maya, a moderator',
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;
