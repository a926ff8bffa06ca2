import type { NotificationSettings } from '@reefcall/core/users/user';
import type { ReactElement } from 'react';

import type { IconName } from '../../components/ui/Icon';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSaveAccountSettings } from '../../hooks/notifications/useSaveAccountSettings';

interface NotificationSwitchesProps {
  settings: NotificationSettings;
}

const SWITCHES: { setting: keyof NotificationSettings; icon: IconName; title: string; subtitle: string }[] = [
  {
    setting: 'beaconReplies',
    icon: 'hand-wave-outline',
    title: 'Beacon replies',
    subtitle: 'When a diver is in, or a Beacon you joined is cancelled',
  },
  {
    setting: 'eventUpdates',
    icon: 'calendar-edit',
    title: 'Event updates',
    subtitle: 'When an event you joined changes or is cancelled',
  },
  {
    setting: 'eventReminders',
    icon: 'calendar-clock',
    title: 'Event reminders',
    subtitle: 'The day before an event you joined',
  },
];

export function NotificationSwitches({ settings }: NotificationSwitchesProps): ReactElement {
  const saveSettings = useSaveAccountSettings();

  return (
    <RowGroup>
      {SWITCHES.map(({ setting, ...rowProps }) => (
        <SwitchRow
          key={setting}
          {...rowProps}
          value={settings[setting]}
          onValueChange={(value) => saveSettings({ notificationSettings: { ...settings, [setting]: value } })}
        />
      ))}
    </RowGroup>
  );
}
