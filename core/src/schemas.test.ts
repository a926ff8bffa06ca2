import { createTextSchema, idSchema } from './schemas';

it.each(['', 'a/b', '..', '__id__', 'a'.repeat(257)])('rejects the id %j', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

it('trims text before it checks the length', () => {
  expect(createTextSchema({ min: 3, max: 5 }).safeParse(' ab ').error?.issues).toMatchObject([
    { message: 'Enter at least 3 characters' },
  ]);
});

it('counts an emoji as two UTF-16 code units, as the rules do', () => {
  expect(createTextSchema({ min: 0, max: 3 }).safeParse('🐙🐙').success).toBe(false);
});
