import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterPill } from '../../components/ui/FilterPill';
import { togglePinKind, useMapStore } from '../../stores/mapStore';
import { PIN_KIND_STYLES } from './pinKindStyles';

export function PinKindPills(): ReactElement {
  const kinds = useMapStore((state) => state.kinds);
  return (
    <View style={styles.row}>
      {PIN_KIND_STYLES.map(({ kind, label, icon, accent }) => (
        <FilterPill
          key={kind}
          label={label}
          icon={icon}
          iconColor={accent}
          checked={kinds.includes(kind)}
          onPress={() => togglePinKind(kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, pointerEvents: 'box-none' },
});
