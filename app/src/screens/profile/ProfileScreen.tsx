import type { ReactElement } from 'react';

import { NotificationBell } from '../../components/NotificationBell';
import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { useSession } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/routeTypes';
import { GuestProfile } from './GuestProfile';
import { OwnProfile } from './OwnProfile';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { userId } = useSession();
  const actions = (
    <>
      <NotificationBell />
      <RoundIconButton
        icon="cog-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <TabScreen title="Profile" actions={actions}>
      {userId === null ? <GuestProfile /> : <OwnProfile userId={userId} />}
    </TabScreen>
  );
}
