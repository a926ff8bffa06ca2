import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { updateAccountSettings } from '../../api/account';
import { SubmissionNotice } from '../../components/form/SubmissionNotice';
import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { Button } from '../../components/ui/Button';
import { useGateStepScreen } from '../../hooks/useGateStepScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useServices } from '../../services/appServices';

export function SafetyAcknowledgement(): ReactElement {
  const { firebase } = useServices();
  const { account } = useSession();
  const isOffline = !useIsOnline();
  const {
    mutate: acknowledgeNotice,
    isPending,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: (userId: string) =>
      updateAccountSettings(firebase, userId, { safetyAcknowledgedAt: Date.now() }),
  });
  // The listener reports the write before the server has it, and the resumed action needs it on the server.
  useGateStepScreen(isSuccess && Boolean(account?.safetyAcknowledgedAt));

  return (
    <BottomActionBar header={<SubmissionNotice submission={{ isOffline, error, hasFieldErrors: false }} />}>
      <Button
        grow
        label="I understand"
        loading={isPending || isSuccess}
        disabled={isOffline || !account}
        onPress={() => account && acknowledgeNotice(account.id)}
      />
    </BottomActionBar>
  );
}
