import type { ReactElement } from 'react';

import { BeaconAlertsSwitch } from '../../components/beacons/BeaconAlertsSwitch';
import { FieldGroup } from '../../components/form/FieldGroup';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackScreen } from '../../components/ui/StackScreen';
import { useSession } from '../../hooks/useSession';
import { NotificationSwitches } from './NotificationSwitches';
import { PermissionNotice } from './PermissionNotice';
import { SignInPrompt } from './SignInPrompt';

export function NotificationSettingsScreen(): ReactElement {
  const { account } = useSession();

  return (
    <StackScreen title="Notification settings">
      {account === null ? (
        <SignInPrompt />
      ) : (
        <ScreenScroll>
          <PermissionNotice />
          <FieldGroup
            label="Near you"
            hint="Reefcall saves your approximate area each time you open it, and never in the background. No other diver can see it. Turning alerts off erases it."
          >
            <RowGroup>
              <BeaconAlertsSwitch />
            </RowGroup>
          </FieldGroup>
          <FieldGroup
            label="Your plans"
            hint="You always hear when a moderator acts on your content or account."
          >
            {account ? (
              <NotificationSwitches settings={account.notificationSettings} />
            ) : (
              <SkeletonList count={3} />
            )}
          </FieldGroup>
        </ScreenScroll>
      )}
    </StackScreen>
  );
}
