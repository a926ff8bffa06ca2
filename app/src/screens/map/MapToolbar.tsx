import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterPill } from '../../components/ui/FilterPill';
import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { togglePinKind, useMapStore } from '../../stores/mapStore';
import { PIN_KIND_STYLES } from './pinKindStyles';

interface MapToolbarProps {
  onAddSite: () => void;
}

export function MapToolbar({ onAddSite }: MapToolbarProps): ReactElement {
  const kinds = useMapStore((state) => state.kinds);
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.row}>
      {PIN_KIND_STYLES.map(({ kind, label, icon, accent }) => (
        <FilterPill
          key={kind}
          grow
          label={label}
          icon={isNarrow ? undefined : icon}
          iconColor={accent}
          checked={kinds.includes(kind)}
          onPress={() => togglePinKind(kind)}
        />
      ))}
      <RoundIconButton icon="map-marker-plus-outline" accessibilityLabel="Add a site" onPress={onAddSite} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, pointerEvents: 'box-none' },
});
