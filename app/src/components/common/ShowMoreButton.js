import { t } from '../../utils/i18n';
import { Button } from './Button';

// Loads the next page of a usePagedQuery, if it has one.
export function ShowMoreButton({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={query.isFetchNextPageError ? t("Couldn't load more. Try again") : t('Show more')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
