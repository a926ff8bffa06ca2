import { authFormSchema } from './userSchemas';

const NEW_ACCOUNT = {
  mode: 'createAccount',
  displayName: 'Sofia',
  email: 'sofia@example.test',
  password: 'seagrass',
  hasAcceptedGuidelines: true,
};

function getInvalidFields(changes: object) {
  return (
    authFormSchema.safeParse({ ...NEW_ACCOUNT, ...changes }).error?.issues.map(({ path }) => path[0]) ?? []
  );
}

it('trims the e-mail address and converts it to lower case', () => {
  expect(authFormSchema.parse({ ...NEW_ACCOUNT, email: ' Sofia@Example.test ' }).email).toBe(
    'sofia@example.test',
  );
});

it('keeps the whitespace of a password', () => {
  expect(authFormSchema.parse({ ...NEW_ACCOUNT, password: ' sea grass ' })).toMatchObject({
    password: ' sea grass ',
  });
});

it.each([
  ['displayName', 'S'],
  ['email', 'sofia@'],
  ['password', '1234567'],
  ['hasAcceptedGuidelines', false],
])('rejects a new account with %s=%j', (field, value) => {
  expect(getInvalidFields({ [field]: value })).toEqual([field]);
});

it('accepts a short password for sign-in, which a reset link can set', () => {
  expect(getInvalidFields({ mode: 'signIn', password: '123456' })).toEqual([]);
});

it('requires only the e-mail address for a password reset', () => {
  expect(getInvalidFields({ mode: 'resetPassword', displayName: '', email: '', password: '' })).toEqual([
    'email',
  ]);
});
