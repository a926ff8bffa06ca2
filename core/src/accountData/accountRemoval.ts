/** Replaces a removed user's id in the messages and events that remain. No profile has this id. */
export const REMOVED_USER_ID = 'removed-user';

/** `accountRemovals/{uid}`: exists until the user's data is confirmed deleted. */
export interface AccountRemoval {
  id: string;
  createdAt: number;
}
