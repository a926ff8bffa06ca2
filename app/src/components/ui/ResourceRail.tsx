import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Resource } from '../../hooks/query/resource';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';
import { HorizontalScroll } from './HorizontalScroll';
import { ResourceView } from './ResourceView';
import { Skeleton } from './Skeleton';

interface ResourceRailProps<Item> {
  resource: Resource<Item[]>;
  itemSize: { width: number; height: number };
  renderItem: (item: Item) => ReactNode;
  /** Shown when the rail has loaded and has no items. */
  empty: ReactElement;
}

export const MAX_RAIL_ITEM_COUNT = 10;
const SKELETON_ITEM_COUNT = 3;

/** The first items of `resource` as a row of cards, with every state of `resource`. */
export function ResourceRail<Item extends { id: string }>({
  resource,
  itemSize,
  renderItem,
  empty,
}: ResourceRailProps<Item>): ReactElement {
  if (resource.data?.length === 0) return empty;

  const skeleton = (
    <View accessible accessibilityLabel="Loading">
      <HorizontalScroll gap={SPACING.md}>
        {range(SKELETON_ITEM_COUNT).map((index) => (
          <Skeleton key={index} {...itemSize} radius={RADIUS.card} />
        ))}
      </HorizontalScroll>
    </View>
  );

  return (
    <ResourceView compact resource={resource} skeleton={skeleton}>
      {(items) => (
        <HorizontalScroll gap={SPACING.md}>
          {items.slice(0, MAX_RAIL_ITEM_COUNT).map((item) => (
            <View key={item.id} style={{ width: itemSize.width, minHeight: itemSize.height }}>
              {renderItem(item)}
            </View>
          ))}
        </HorizontalScroll>
      )}
    </ResourceView>
  );
}
