import type { ReactElement } from 'react';

import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { StackScreen } from '../../components/ui/StackScreen';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { Inbox } from './Inbox';
import { SignInPrompt } from './SignInPrompt';

export function NotificationsScreen({ navigation }: StackScreenProps<'Notifications'>): ReactElement {
  const { userId } = useSession();

  return (
    <StackScreen
      title="Notifications"
      actions={
        <RoundIconButton
          icon="cog-outline"
          accessibilityLabel="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      {userId === null ? <SignInPrompt /> : <Inbox userId={userId} />}
    </StackScreen>
  );
}
