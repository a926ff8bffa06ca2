import { updateModeratorFlag } from '../../scripts/updateModeratorFlag';
import { readDocument, seedUser } from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

it.each([true, false])('sets isModerator=%s for an e-mail address in any case', async (isModerator) => {
  const user = await seedUser({ isModerator: !isModerator });

  await updateModeratorFlag(createTestServices(), user.email.toUpperCase(), isModerator);

  expect(await readDocument('users', user.id)).toMatchObject({ isModerator });
});

it('names an e-mail address that has no account', async () => {
  const result = updateModeratorFlag(createTestServices(), 'unknown@example.com', true);

  await expect(result).rejects.toThrow('No account has email=unknown@example.com');
});
