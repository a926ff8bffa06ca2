import type { Message } from '@reefcall/core/groups/message';
import { isEntryDelivered, type OutboxEntry } from '@reefcall/core/groups/outbox';
import { partition } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import { useSession } from '../../hooks/useSession';
import { removeOutboxEntry, useOutboxStore } from '../../stores/outboxStore';

/** Returns the user's outbox entries for `groupId` that `messages` lacks, and removes the delivered ones. */
export function useChatOutbox(groupId: string, messages: Message[]): OutboxEntry[] {
  const { userId } = useSession();
  const entries = useOutboxStore((state) => state.entries);
  const [deliveredEntries, undeliveredEntries] = useMemo(() => {
    const chatEntries = entries.filter((entry) => entry.groupId === groupId && entry.userId === userId);
    return partition(chatEntries, (entry) => isEntryDelivered(entry, messages));
  }, [entries, groupId, messages, userId]);

  useEffect(
    () => deliveredEntries.forEach((entry) => removeOutboxEntry(entry.requestId)),
    [deliveredEntries],
  );

  return undeliveredEntries;
}
