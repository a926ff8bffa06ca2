import { EXPORT_OWNER_FIELDS } from '@reefcall/core/accountData/accountExport';
import { exportAccount } from '@reefcall/functions/accountData/exportAccount';
import { mapValues, uniq } from 'es-toolkit';

import { createTestServices } from '../../support/testServices';
import { seedActiveUser } from './seedActiveUser';

it("exports each collection with the user's documents and no others", async () => {
  const { user } = await seedActiveUser();

  const data = await exportAccount(createTestServices(), user);

  const ownerIds = mapValues(EXPORT_OWNER_FIELDS, (field, name) =>
    uniq(data[name].map((document) => document[field])),
  );
  expect(ownerIds).toEqual(mapValues(EXPORT_OWNER_FIELDS, () => [user.id]));
});

it('exports the e-mail address and the profile', async () => {
  const { user } = await seedActiveUser();

  const data = await exportAccount(createTestServices(), user);

  expect(data).toMatchObject({ email: user.email, profile: { displayName: user.displayName } });
});

it('exports the reports that the user sent and none about the user', async () => {
  const { user, joinedGroup } = await seedActiveUser();

  const { reports } = await exportAccount(createTestServices(), user);

  expect(reports).toEqual([
    {
      targetType: 'group',
      targetId: joinedGroup.id,
      reason: 'spam',
      details: '',
      createdAt: expect.any(Number),
    },
  ]);
});
