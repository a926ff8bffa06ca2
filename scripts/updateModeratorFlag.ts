import type { ProjectServices } from '@reefcall/functions/services';

export async function updateModeratorFlag(
  services: ProjectServices,
  email: string,
  isModerator: boolean,
): Promise<void> {
  const { users } = await services.auth.getUsers([{ email: email.trim().toLowerCase() }]);
  const account = users[0] && (await services.collections.users.doc(users[0].uid).get());
  if (!account?.exists) throw new Error(`No account has email=${email}`);
  await account.ref.update({ isModerator });
}
