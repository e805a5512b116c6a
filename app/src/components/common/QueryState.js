import { ActivityIndicator, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { isWithdrawn } from '../../utils/errors';
import { EmptyState } from './EmptyState';

export function Loading() {
  const { colors } = useAppearance();
  return (
    <View className="items-center py-10">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.brand} />
    </View>
  );
}

// Saved data wins over a failed fetch, unless the server says it is gone or not this person's.
export const usableData = query => (isWithdrawn(query.error) ? undefined : query.data);

const isEmpty = data => (data?.items ?? data)?.length === 0;

// Shows `children(data)`, or what stands in for it: loading, an error, or the `empty` element.
export function QueryState({ query, empty, children }) {
  const data = usableData(query);
  if (data !== undefined) return empty && isEmpty(data) ? empty : children(data);

  if (isWithdrawn(query.error)) {
    return <EmptyState icon="block" tone="quiet" message={query.error.message} />;
  }
  if (query.isPaused) {
    const message = 'This is not saved on this device. It will load when you reconnect.';
    return <EmptyState icon="cloud-off" tone="caution" message={message} />;
  }
  if (!query.isError) return <Loading />;

  const retry = { label: 'Try again', icon: 'refresh', onPress: query.refetch };
  return <EmptyState icon="error" tone="bad" message={query.error.message} action={retry} />;
}
