import type { ChatHistory } from '@reefcall/core/groups/chatHistory';
import type { Group } from '@reefcall/core/groups/group';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceView } from '../../components/ui/ResourceView';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import type { Resource } from '../../hooks/query/resource';

interface EmptyChatProps {
  group: Resource<Group | null>;
  history: Resource<ChatHistory>;
  hasAccess: boolean;
  onOpenGroup: () => void;
}

/** Explains why a chat has no rows: it is loading, unavailable, for members only, or has no messages yet. */
export function EmptyChat({ group, history, hasAccess, onOpenGroup }: EmptyChatProps): ReactElement {
  return (
    <ScreenScroll>
      {hasAccess ? (
        <ResourceView resource={history}>
          {() => (
            <EmptyState
              icon="chat-outline"
              title="No messages yet"
              message="Say hello, or suggest the first dive. Only members can read this chat."
            />
          )}
        </ResourceView>
      ) : (
        <ResourceView resource={group}>
          {() => (
            <EmptyState
              icon="lock-outline"
              title="The chat is for members"
              message="Join the group to read and send messages."
              action={{ label: 'View group', onPress: onOpenGroup }}
            />
          )}
        </ResourceView>
      )}
    </ScreenScroll>
  );
}
