import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { idSchema, requestIdSchema } from '../schemas';
import { groupFieldsSchema, messageTextSchema } from './groupSchemas';
import { MEMBER_ROLES } from './membership';
import type { Message } from './message';

const groupInputSchema = z.strictObject({ groupId: idSchema });
const memberInputSchema = groupInputSchema.extend({ userId: idSchema });
const setMemberRolesInputSchema = memberInputSchema.extend({
  roles: z.array(z.enum(MEMBER_ROLES)).max(MEMBER_ROLES.length),
});
const sendMessageInputSchema = groupInputSchema.extend({
  requestId: requestIdSchema,
  text: messageTextSchema,
});
const saveGroupInputSchema = z.strictObject({
  /** Null creates a group. */
  groupId: idSchema.nullable(),
  requestId: requestIdSchema,
  fields: groupFieldsSchema,
});

export type GroupInput = z.infer<typeof groupInputSchema>;
export type MemberInput = z.infer<typeof memberInputSchema>;
export type SetMemberRolesInput = z.infer<typeof setMemberRolesInputSchema>;
export type SendMessageInput = z.infer<typeof sendMessageInputSchema>;
export type SaveGroupInput = z.infer<typeof saveGroupInputSchema>;

export const saveGroupContract: CallableContract<SaveGroupInput, { groupId: string }> = {
  name: 'saveGroup',
  inputSchema: saveGroupInputSchema,
};

export const deleteGroupContract: CallableContract<GroupInput, void> = {
  name: 'deleteGroup',
  inputSchema: groupInputSchema,
};

/** `userId` is the new organiser. */
export const transferGroupContract: CallableContract<MemberInput, void> = {
  name: 'transferGroup',
  inputSchema: memberInputSchema,
};

export const joinGroupContract: CallableContract<GroupInput, void> = {
  name: 'joinGroup',
  inputSchema: groupInputSchema,
};

export const leaveGroupContract: CallableContract<GroupInput, void> = {
  name: 'leaveGroup',
  inputSchema: groupInputSchema,
};

export const setMemberRolesContract: CallableContract<SetMemberRolesInput, void> = {
  name: 'setMemberRoles',
  inputSchema: setMemberRolesInputSchema,
};

export const removeMemberContract: CallableContract<MemberInput, void> = {
  name: 'removeMember',
  inputSchema: memberInputSchema,
};

export const readmitMemberContract: CallableContract<MemberInput, void> = {
  name: 'readmitMember',
  inputSchema: memberInputSchema,
};

export const sendMessageContract: CallableContract<SendMessageInput, Message> = {
  name: 'sendMessage',
  inputSchema: sendMessageInputSchema,
};
