import * as Haptics from 'expo-haptics';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../format/errorMessages';
import {
  FeedbackContext,
  type ConfirmationRequest,
  type Feedback,
  type FeedbackAction,
} from '../../hooks/useFeedback';
import { ConfirmationDialog } from './ConfirmationDialog';
import { MessageSnackbar } from './MessageSnackbar';
import { ModalBackground } from './ModalBackground';

interface FeedbackProviderProps {
  children: ReactNode;
}

interface Message {
  sequenceNumber: number;
  text: string;
  action?: FeedbackAction;
}

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

export function FeedbackProvider({ children }: FeedbackProviderProps): ReactElement {
  const [message, setMessage] = useState<Message | null>(null);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  const feedback = useMemo<Feedback>(() => {
    function showMessage(text: string, action?: FeedbackAction): void {
      setMessage((previous) => ({ sequenceNumber: (previous?.sequenceNumber ?? 0) + 1, text, action }));
    }
    return {
      showMessage,
      showSuccess: (text) => {
        showMessage(text);
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      },
      showError: (error) => showMessage(getErrorMessage(error)),
      requestConfirmation: (request) => {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmation({ request, resolve }));
      },
    };
  }, []);

  function resolveConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <FeedbackContext value={feedback}>
      <ModalBackground isModalOpen={confirmation !== null}>{children}</ModalBackground>
      {confirmation && <ConfirmationDialog request={confirmation.request} onResolve={resolveConfirmation} />}
      {message && (
        <MessageSnackbar
          key={message.sequenceNumber}
          text={message.text}
          action={message.action}
          onDismiss={() => setMessage(null)}
        />
      )}
    </FeedbackContext>
  );
}
