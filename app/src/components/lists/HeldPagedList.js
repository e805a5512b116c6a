import { View } from 'react-native';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { PagedList } from '../common/PagedList';
import { HeldRow } from './HeldRow';

const keyOfRow = row => row.key;

// A PagedList that holds still while someone is at work in it. `scope` is as in `useHeldList`.
export function HeldPagedList({ query, keyExtractor: keyOf, scope, renderItem, ...list }) {
  const { rows, hold } = useHeldList(query.data ?? [], {
    keyOf,
    // A saved copy, shown while the list loads, has no order worth keeping.
    scope: `${scope} ${query.isFetchedAfterMount}`,
    growsAtEnd: true,
  });
  return (
    <View className="flex-1" {...hold.props}>
      <PagedList
        query={{ ...query, data: query.data && rows }}
        keyExtractor={keyOfRow}
        renderItem={({ key, item, isGone }, index) => (
          <HeldRow id={key} place={index} isGone={isGone}>
            {renderItem(item, index)}
          </HeldRow>
        )}
        {...list}
      />
    </View>
  );
}
