import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { Paged } from '../../hooks/data/loadable';
import { Divider, Stack } from './Layout';
import { ErrorNotice } from './Notice';
import { QueryView } from './QueryView';
import { SkeletonCards } from './Skeleton';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'getItemType' | 'maintainVisibleContentPosition'
> {
  items: readonly Item[];
  /** Cells are recycled, so keep a row's state outside the row. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` joins the items into one card, `cards` spaces them, `grid` sets them in two columns. */
  layout?: 'rows' | 'cards' | 'grid';
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the screen's gutter. Put it in a FixedScreen. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  layout = 'rows',
  header,
  footer,
  empty,
  onRefresh,
  ...props
}: ListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    if (layout !== 'rows') {
      const columnStyle = index % 2 === 0 ? styles.leftColumn : styles.rightColumn;
      return (
        <View style={[styles.spaced, layout === 'grid' && columnStyle]}>
          {renderItem(item, index)}
        </View>
      );
    }
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
        ]}
      >
        {index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      numColumns={layout === 'grid' ? 2 : 1}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListEmptyComponent={<View>{empty}</View>}
      ListFooterComponent={<Stack>{footer}</Stack>}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a newly added first item, or a better search result, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md + bottomInset,
      }}
      {...props}
    />
  );
}

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'items' | 'footer' | 'onEndReached'> {
  query: Paged<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
}

/** A List that loads pages while it scrolls, with every state of its `query`. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  skeleton,
  ...props
}: PagedListProps<Item>): ReactElement {
  const canFetchMore = query.hasNextPage && !query.isFetchingNextPage;
  return (
    <List
      items={query.data ?? []}
      empty={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      footer={
        <>
          {query.isFetchingNextPage && <SkeletonCards heights={[56]} />}
          {query.data && <ErrorNotice error={query.error} onRetry={query.refetch} />}
        </>
      }
      onEndReached={() => canFetchMore && query.fetchNextPage()}
      onRefresh={query.refetch}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  leftColumn: { flex: 1, paddingRight: spacing.md / 2 },
  rightColumn: { flex: 1, paddingLeft: spacing.md / 2 },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
});
