import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterPill } from '../../components/ui/FilterPill';
import { OfflineBar } from '../../components/ui/OfflineBar';
import type { Resource } from '../../hooks/query/resource';
import { RADIUS } from '../../theme/radius';

interface MapStatusProps {
  resource: Resource<unknown>;
}

/** Shows why the map may be missing pins. */
export function MapStatus({ resource }: MapStatusProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.column}>
      <OfflineBar style={styles.offlineBar} />
      {resource.status === 'error' && (
        <FilterPill
          icon="alert-circle-outline"
          iconColor="error"
          label="Some pins didn’t load – retry"
          onPress={() => void resource.refetch()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', pointerEvents: 'box-none' },
  offlineBar: { alignSelf: 'stretch', borderRadius: RADIUS.pill },
});
