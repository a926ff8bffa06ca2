import * as contracts from '@reefcall/core/groups/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { requireActiveUser } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { defineDeleteTrigger } from '../platform/defineTrigger';
import { deleteGroup, deleteGroupContent } from './deleteGroup';
import { joinGroup } from './joinGroup';
import { leaveGroup } from './leaveGroup';
import { readmitMember } from './readmitMember';
import { removeMember } from './removeMember';
import { saveGroup } from './saveGroup';
import { sendMessage } from './sendMessage';
import { setMemberRoles } from './setMemberRoles';
import { transferGroup } from './transferGroup';

const authorize = requireActiveUser;

export const groupFunctions: AreaFunctions = {
  callables: [
    defineCallable({
      contract: contracts.saveGroupContract,
      authorize,
      rateLimit: ({ groupId }) => (groupId === null ? 'groups' : null),
      handler: saveGroup,
    }),
    defineCallable({ contract: contracts.deleteGroupContract, authorize, handler: deleteGroup }),
    defineCallable({ contract: contracts.transferGroupContract, authorize, handler: transferGroup }),
    defineCallable({
      contract: contracts.joinGroupContract,
      authorize,
      rateLimit: 'joinsAndLeaves',
      handler: joinGroup,
    }),
    defineCallable({
      contract: contracts.leaveGroupContract,
      authorize,
      rateLimit: 'joinsAndLeaves',
      handler: leaveGroup,
    }),
    defineCallable({ contract: contracts.setMemberRolesContract, authorize, handler: setMemberRoles }),
    defineCallable({ contract: contracts.removeMemberContract, authorize, handler: removeMember }),
    defineCallable({ contract: contracts.readmitMemberContract, authorize, handler: readmitMember }),
    defineCallable({
      contract: contracts.sendMessageContract,
      authorize,
      rateLimit: 'messages',
      handler: sendMessage,
    }),
  ],
  triggers: [
    defineDeleteTrigger({
      name: 'deleteGroupContent',
      collectionName: 'groups',
      handler: deleteGroupContent,
    }),
  ],
};
