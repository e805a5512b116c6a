import { MIN_SEARCH_LENGTH } from '../../../../rules/schemas/guardians.js';
import { useFamilySearch } from '../../hooks/desk/useFamilies';
import { t } from '../../utils/i18n';
import { EmptyState, QueryState, RowGroup } from '../common';

export const searchLabel = () => t('Name, phone, email, birth date or chart number');

// `renderRows(families)` gives the rows of what `search` finds.
export function FamilyResults({ search, whenNone, renderRows }) {
  const message = search.length < MIN_SEARCH_LENGTH ? t('Type a little more.') : whenNone;
  return (
    <QueryState
      query={useFamilySearch(search)}
      empty={<EmptyState icon="search" message={message} />}>
      {({ items, hasMore }) => (
        <RowGroup footnote={hasMore && t('There are more matches. Type more to narrow them.')}>
          {renderRows(items)}
        </RowGroup>
      )}
    </QueryState>
  );
}
