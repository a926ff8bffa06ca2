import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { useOutboxStore } from '../../stores/outboxStore';

/** Links to a refused message, which can be in a group that "My groups" no longer lists. */
export function UnsentMessageNotice(): ReactElement | null {
  const navigation = useNavigation();
  const groupId = useOutboxStore(
    ({ entries }) => entries.find((entry) => entry.delivery.status === 'refused')?.groupId,
  );
  if (groupId === undefined) return null;

  return (
    <Notice
      variant="warning"
      message="You have an unsent message."
      action={{ label: 'Review', onPress: () => navigation.navigate('Chat', { groupId }) }}
    />
  );
}
