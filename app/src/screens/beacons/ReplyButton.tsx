import type { Beacon } from '@reefcall/core/beacons/beacon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useReplyToBeacon, type BeaconReply } from '../../hooks/useBeacons';
import { useFeedback } from '../../hooks/useFeedback';
import { useSession } from '../../hooks/useSession';
import { useWriteGate } from '../../hooks/useWriteGate';

interface ReplyButtonProps {
  beacon: Beacon;
}

/** "I'm in" and its undo. */
export function ReplyButton({ beacon }: ReplyButtonProps): ReactElement {
  const { userId } = useSession();
  const { runGatedAction } = useWriteGate();
  const { showSuccess, showError } = useFeedback();
  const { requestPermission } = useNotificationPermission();
  const reply = useReplyToBeacon(beacon.id);
  const hasJoined = reply.isPending
    ? reply.variables.isJoining
    : userId !== null && beacon.joinerIds.includes(userId);

  async function sendReply(variables: BeaconReply): Promise<void> {
    // A guest can sign in as the Beacon's own author.
    if (variables.userId === beacon.userId) return;
    await reply.mutateAsync(variables);
    showSuccess(variables.isJoining ? 'Enjoy the dive' : 'You’re no longer in');
    if (variables.isJoining) requestPermission();
  }

  function requestReply(isJoining: boolean): void {
    runGatedAction({
      reason: isJoining ? 'say you’re in' : 'change your reply',
      requiresSafetyNotice: isJoining,
      onAllowed: (signedInId) => void sendReply({ userId: signedInId, isJoining }).catch(showError),
    });
  }

  if (!hasJoined) {
    return (
      <Button
        requiresConnection
        grow
        variant="beacon"
        icon="hand-wave-outline"
        label="I'm in"
        loading={reply.isPending}
        onPress={() => requestReply(true)}
      />
    );
  }
  return (
    <>
      <Icon name="check-circle" size={26} color="success" />
      <AppText variant="section" color="success" style={styles.status}>
        You’re in
      </AppText>
      <Button
        requiresConnection
        variant="outline"
        label="Undo"
        loading={reply.isPending}
        onPress={() => requestReply(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
