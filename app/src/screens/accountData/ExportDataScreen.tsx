import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { StackScreen } from '../../components/ui/StackScreen';
import { getErrorMessage } from '../../format/errorMessages';
import { useExportData, type ExportFormat } from '../../hooks/useAccountData';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SPACING } from '../../theme/spacing';

interface ExportOption {
  format: ExportFormat;
  icon: IconName;
  title: string;
  description: string;
}

const EXPORT_OPTIONS: ExportOption[] = [
  {
    format: 'json',
    icon: 'code-json',
    title: 'Everything',
    description: 'Your profile, settings, sites, Beacons, events, groups, messages, sightings and reviews.',
  },
  {
    format: 'csv',
    icon: 'table',
    title: 'Logbook',
    description: 'One row for each sighting, ready for a spreadsheet. Depths are in metres.',
  },
];

export function ExportDataScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { mutate: exportData, isPending, variables: pendingFormat, error } = useExportData();

  return (
    <StackScreen title="Export my data">
      <ScreenScroll>
        <AppText color="onSurfaceVariant">
          Your data is yours. Photos are included as links, which stop working if you remove your account, so
          save any that you want to keep.
        </AppText>
        {!isOnline && <Notice variant="warning" message="You’re offline. Reconnect to export your data." />}
        {isOnline && error && <Notice variant="error" message={getErrorMessage(error)} />}
        {EXPORT_OPTIONS.map(({ format, icon, title, description }) => (
          <Card key={format} style={styles.card}>
            <ListRow
              leading={<IconTile icon={icon} />}
              title={title}
              subtitle={description}
              numberOfLines={0}
            />
            <Button
              label={`Export as ${format.toUpperCase()}`}
              icon="export-variant"
              loading={isPending && pendingFormat === format}
              disabled={!isOnline || (isPending && pendingFormat !== format)}
              onPress={() => exportData(format)}
            />
          </Card>
        ))}
      </ScreenScroll>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
