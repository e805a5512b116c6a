// Not in this folder's index: Home has no such list, and FlatList is large.
import { memo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { QueryState, usableData } from './QueryState';
import { ShowMoreButton } from './ShowMoreButton';

const SPACING = { gap: 12, paddingHorizontal: 14, paddingVertical: 16 };

// About what fills a phone. These show first, and more are added in batches too short to delay a tap.
const FIRST_ROWS = 6;
const ROWS_IN_A_BATCH = 3;

// The one in view, and two on each side.
const DRAWN_SCREENS = 5;

const byId = item => item.id;

// FlatList asks for all its rows again whenever it adds a few.
const Cell = memo(function Cell({ item, index, columns, renderItem }) {
  useLanguage();
  return (
    <View className="px-1.5" style={{ width: `${100 / columns}%` }}>
      {renderItem(item, index)}
    </View>
  );
});

// The body of a <Screen scroll={false}>, for a usePagedQuery. `header` scrolls with the items.
export function PagedList({ query, renderItem, header, empty, columns = 1, ...list }) {
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    if (query.isPaused) return;
    setRefreshing(true);
    query.refetch().finally(() => setRefreshing(false));
  }

  return (
    <FlatList
      key={columns}
      data={usableData(query) ?? []}
      keyExtractor={byId}
      numColumns={columns}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={ROWS_IN_A_BATCH}
      windowSize={DRAWN_SCREENS}
      renderItem={({ item, index }) => <Cell {...{ item, index, columns, renderItem }} />}
      ListHeaderComponent={header ? <View className="gap-3 px-1.5">{header}</View> : null}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={query.hasNextPage ? <ShowMoreButton query={query} /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      refreshing={refreshing && !query.isPaused}
      onRefresh={refresh}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SPACING}
      {...list}
    />
  );
}
