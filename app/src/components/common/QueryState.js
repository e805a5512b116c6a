import { ActivityIndicator, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { isGoneOrForbidden } from '../../utils/errors';
import { t } from '../../utils/i18n';
import { EmptyState } from './EmptyState';

export function Loading() {
  const { colors } = useAppearance();
  return (
    <View className="items-center py-10">
      <ActivityIndicator aria-label={t('Loading')} size="large" color={colors.brand} />
    </View>
  );
}

// Cached data is shown even after a failed fetch, unless the server answered 403 or 404.
export const usableData = query => (isGoneOrForbidden(query.error) ? undefined : query.data);

const isEmpty = data => (data?.items ?? data)?.length === 0;

// Renders `children(data)`, or else the loading state, the error or the `empty` element.
export function QueryState({ query, empty, children }) {
  const data = usableData(query);
  if (data !== undefined) return empty && isEmpty(data) ? empty : children(data);

  if (isGoneOrForbidden(query.error)) {
    return <EmptyState icon="block" tone="quiet" message={query.error.message} />;
  }
  if (query.isPaused) {
    const message = t('This is not saved on this device. It will load when you reconnect.');
    return <EmptyState icon="cloud-off" tone="caution" message={message} />;
  }
  if (!query.isError) return <Loading />;

  const retry = { label: t('Try again'), icon: 'refresh', onPress: query.refetch };
  return <EmptyState icon="error" tone="bad" message={query.error.message} action={retry} />;
}
