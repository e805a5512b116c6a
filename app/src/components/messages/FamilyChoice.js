import { useState } from 'react';
import { formatPhone } from '../../../../rules/phone.js';
import { MIN_SEARCH_LENGTH } from '../../../../rules/schemas/guardians.js';
import { useSession } from '../../context/SessionContext';
import { useFamilySearch } from '../../hooks/desk/useFamilies';
import { useDebounced } from '../../hooks/useDebounced';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Avatar, EmptyState, ListRow, QueryState, RowGroup } from '../common';
import { SearchField } from '../inputs';

function Family({ family: { fullName, phone, email, children }, onPick }) {
  const { clinicId } = useSession().user;
  // A family with no e-mail address cannot sign in, so it would never read the message.
  const caveat = !email && t('This family has no email and cannot read messages. Call them.');
  return (
    <RowGroup
      title={phone ? `${fullName} · ${formatPhone(phone)}` : fullName}
      footnote={
        children.length > 0 ? caveat : t('This family has no children to write about yet.')
      }>
      {children.map(child => (
        <ListRow
          key={child.id}
          left={<Avatar name={child.fullName} />}
          title={child.fullName}
          subtitle={t('Born {{date}}', { date: formatDate(child.dateOfBirth) })}
          onPress={() => onPick({ childId: child.id, clinicId })}
        />
      ))}
    </RowGroup>
  );
}

function Matches({ search, onPick }) {
  const empty = <EmptyState icon="search" message={t('No family matches. Check the spelling.')} />;
  return (
    <QueryState query={useFamilySearch(search)} empty={empty}>
      {({ items }) => items.map(family => <Family key={family.id} {...{ family, onPick }} />)}
    </QueryState>
  );
}

// The desk writes to any family.
export function FamilyChoice({ onPick }) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  return (
    <>
      <SearchField
        autoFocus
        label={t('Name, phone, email or child')}
        value={typed}
        onChange={setTyped}
      />
      {search.length < MIN_SEARCH_LENGTH ? (
        <EmptyState icon="people" message={t('Find the family that you want to write to.')} />
      ) : (
        <Matches {...{ search, onPick }} />
      )}
    </>
  );
}
