import type { Position } from '@reefcall/core/geo/position';
import { getItemKey, type MapItem } from '@reefcall/core/map/mapItem';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { MapItemRow } from './MapItemRow';

interface ClusterSheetProps {
  /** The sheet is closed while this is empty. */
  items: MapItem[];
  origin: Position | null;
  onDismiss: () => void;
}

export function ClusterSheet({ items, origin, onDismiss }: ClusterSheetProps): ReactElement {
  return (
    <Sheet visible={items.length > 0} onDismiss={onDismiss} title="At this spot">
      <View testID="cluster-items">
        <RowGroup variant="plain">
          {items.map((item) => (
            <MapItemRow key={getItemKey(item)} {...item} origin={origin} />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
