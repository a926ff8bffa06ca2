import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedResource, Resource } from '../../hooks/query/resource';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { Divider } from './Divider';
import { NextPageStatus } from './NextPageStatus';
import { ResourceFallback } from './ResourceFallback';
import { useRefreshControl } from './useRefreshControl';
import { useScrollEndPadding } from './useScrollEndPadding';

interface ResourceListProps<Item> {
  resource: Resource<Item[]> | PagedResource<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Shown when the list has loaded and has no items. */
  empty: ReactElement;
  header?: ReactNode;
  skeleton?: ReactElement;
  separator?: 'divider' | 'gap' | 'none';
  numColumns?: number;
  /** Required when items have no `id`. */
  keyExtractor?: (item: Item) => string;
}

/** Each cell has half of the gap on either side, so that columns are one gap apart. */
const CELL_PADDING = SPACING.md / 2;

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
}

/** A full-screen list with paging, pull to refresh and every state of `resource`. */
export function ResourceList<Item>({
  resource,
  renderItem,
  empty,
  header,
  skeleton,
  separator = 'divider',
  numColumns,
  keyExtractor = getItemId,
}: ResourceListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(resource.refetch);
  const paddingBottom = useScrollEndPadding();
  const isPaged = 'fetchNextPage' in resource;

  return (
    <FlashList
      data={resource.data ?? []}
      keyExtractor={keyExtractor}
      numColumns={numColumns}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, separator === 'gap' && styles.spacedCell]}>
          {separator === 'divider' && index > 0 && <Divider />}
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={[styles.cell, styles.header]}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          {resource.data ? empty : <ResourceFallback resource={resource} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.cell, { paddingBottom }]}>
          {isPaged && resource.data && <NextPageStatus resource={resource} />}
        </View>
      }
      onEndReached={isPaged ? resource.fetchNextPage : undefined}
      refreshControl={refreshControl}
      // By default an item that is inserted at the top would stay above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - CELL_PADDING, paddingTop: SPACING.xs },
  cell: { paddingHorizontal: CELL_PADDING },
  spacedCell: { flexGrow: 1, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
