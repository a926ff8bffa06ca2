import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterPill } from '../../components/ui/FilterPill';
import { OfflineBar } from '../../components/ui/OfflineBar';
import type { Resource } from '../../hooks/query/resource';
import { RADIUS } from '../../theme/radius';

interface MapStatusProps {
  resource: Resource<unknown>;
  isTruncated: boolean;
  onZoomIn: () => void;
}

/** Shows why the map may be missing pins. */
export function MapStatus({ resource, isTruncated, onZoomIn }: MapStatusProps): ReactElement {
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
      {isTruncated && (
        <FilterPill
          icon="magnify-plus-outline"
          iconColor="primary"
          label="Zoom in to see more"
          onPress={onZoomIn}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', pointerEvents: 'box-none' },
  offlineBar: { alignSelf: 'stretch', borderRadius: RADIUS.pill },
});
