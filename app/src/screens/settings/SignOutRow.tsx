import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../services/appServices';

export function SignOutRow(): ReactElement {
  const navigation = useNavigation();
  const { firebase } = useServices();
  const { signOut } = useAuthActions();
  const { requestConfirmation, showError, showMessage } = useFeedback();
  const signOutMutation = useMutation({
    mutationFn: signOut,
    onError: showError,
    onSuccess: () => {
      showMessage('You’re signed out');
      navigation.dispatch(StackActions.popTo('Tabs'));
    },
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        'Drafts, unsent messages and reminders are removed from this phone. Everything you have posted stays.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return (
    <ListRow
      icon="logout"
      title={signOutMutation.isPending ? 'Signing out…' : 'Sign out'}
      subtitle={firebase.auth.currentUser?.email}
      trailing={null}
      disabled={signOutMutation.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}
