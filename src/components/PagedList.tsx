import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { PagedList as Pages } from '@/queries/usePagedQuery';
import { space } from '@/styles';
import { useLinkIsDown } from './LinkBars';
import { FailureNotice } from './Notice';
import { Spinner } from './Spinner';
import { EmptyState, ErrorState, LoadingState, type EmptyStateProps } from './states';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Row> extends Pick<FlashListProps<Row>, 'getItemType' | 'onViewableItemsChanged'> {
  list: Pick<Pages<Row>, 'rows' | 'loading' | 'error' | 'refresh'> &
    Partial<Pick<Pages<Row>, 'loadMore' | 'loadingMore'>>;
  keyOf: (row: Row) => string | number;
  /** Rows draw again when this function changes, so keep it stable or memoise the row. */
  renderRow: (row: Row, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** When it changes, as with a filter, the list returns to its top. */
  scope?: string;
}

// Holding the position would leave new top rows out of view.
const followTop = { disabled: true };

export function PagedList<Row>({ list, keyOf, renderRow, empty, header, scope, ...rest }: Props<Row>) {
  const { rows, loading, error, refresh, loadMore, loadingMore } = list;
  const linkIsDown = useLinkIsDown();
  const flashList = useRef<FlashListRef<Row>>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) flashList.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scope]);

  const renderItem = useCallback(
    ({ item, index }: { item: Row; index: number }) => (
      <View style={styles.row}>{renderRow(item, index)}</View>
    ),
    [renderRow],
  );
  const retry = () => void refresh();

  function placeholder() {
    if (loading) return <LoadingState />;
    return error ? <ErrorState error={error} onRetry={retry} /> : <EmptyState {...empty} />;
  }

  return (
    <View style={styles.list}>
      {Boolean(error) && rows.length > 0 && !linkIsDown && (
        <View style={styles.row}>
          <FailureNotice error={error} onRetry={retry} />
        </View>
      )}
      <FlashList
        {...rest}
        ref={flashList}
        data={rows}
        keyExtractor={(row) => String(keyOf(row))}
        renderItem={renderItem}
        refreshControl={usePullToRefresh(refresh)}
        maintainVisibleContentPosition={followTop}
        keyboardShouldPersistTaps="handled"
        // The browser's version would also drop focus when typing shortens the list.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        onScroll={({ nativeEvent }) => {
          scrolled.current = nativeEvent.contentOffset.y > 0;
        }}
        onEndReached={() => loadMore?.()}
        onEndReachedThreshold={1}
        // The phone's default. The browser's is twice that, which each change of filter pays for.
        drawDistance={250}
        ListHeaderComponent={header ? <>{header}</> : null}
        ListEmptyComponent={rows.length === 0 ? placeholder() : null}
        ListFooterComponent={
          loadingMore ? (
            <View style={styles.more}>
              <Spinner />
            </View>
          ) : null
        }
      />
    </View>
  );
}

/** Keeps the top of a list off a tab strip. */
export const ListGap = () => <View style={styles.row} />;

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  more: { padding: space.lg },
});
