import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { FieldGroup } from '../../components/form/FieldGroup';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { StackScreen } from '../../components/ui/StackScreen';
import { useContactSupport } from '../../hooks/useContactSupport';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useServices } from '../../services/appServices';
import { DisplayPreferences } from './DisplayPreferences';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation: { navigate } }: StackScreenProps<'Settings'>): ReactElement {
  const { supportEmail } = useServices();
  const { userId, account } = useSession();
  const contactSupport = useContactSupport();

  return (
    <StackScreen title="Settings">
      <ScreenScroll>
        <DisplayPreferences />
        {account && (
          <FieldGroup label="Alerts and privacy">
            <RowGroup>
              <ListRow
                icon="bell-outline"
                title="Notifications"
                subtitle={`Beacon alerts are ${account.beaconAlerts ? 'on' : 'off'}`}
                onPress={() => navigate('NotificationSettings')}
              />
              <ListRow icon="cancel" title="Blocked users" onPress={() => navigate('BlockedUsers')} />
              <ListRow
                icon="download-outline"
                title="Export my data"
                onPress={() => navigate('ExportData')}
              />
            </RowGroup>
          </FieldGroup>
        )}
        <FieldGroup label="About">
          <RowGroup>
            <ListRow icon="lifebuoy" title="Safety notice" onPress={() => navigate('SafetyNotice')} />
            <ListRow
              icon="hand-heart-outline"
              title="Community guidelines"
              onPress={() => navigate('Guidelines')}
            />
            <ListRow icon="shield-lock-outline" title="Privacy" onPress={() => navigate('Privacy')} />
            <ListRow icon="database-outline" title="Data credits" onPress={() => navigate('Credits')} />
            <ListRow
              icon="email-outline"
              title="Contact support"
              subtitle={supportEmail}
              onPress={contactSupport}
            />
          </RowGroup>
        </FieldGroup>
        {userId !== null && (
          <FieldGroup label="Account">
            <RowGroup>
              <SignOutRow />
              <ListRow
                icon="trash-can-outline"
                iconColor="error"
                title="Remove Account"
                titleColor="error"
                onPress={() => navigate('RemoveAccount')}
              />
            </RowGroup>
          </FieldGroup>
        )}
        <AppText variant="secondary" align="center">
          Reefcall {Constants.expoConfig?.version}
        </AppText>
      </ScreenScroll>
    </StackScreen>
  );
}
