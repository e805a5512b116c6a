import { useState } from 'react';
import { formatPhone } from '../../../../rules/phone.js';
import { MIN_SEARCH_LENGTH } from '../../../../rules/schemas/guardians.js';
import { useFamilySearch } from '../../hooks/desk/useFamilies';
import { useDebounced } from '../../hooks/useDebounced';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import {
  Avatar,
  Button,
  Columns,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  SearchField,
  Text,
} from '../common';
import { FamilyPanel } from './FamilyPanel';
import { RegisterSheet } from './FamilySheets';

const describe = ({ children, phone, email }) =>
  [children.map(child => child.fullName).join(', '), phone ? formatPhone(phone) : email]
    .filter(Boolean)
    .join('\n');

function Results({ search, guardianId, onOpen }) {
  const message =
    search.length < MIN_SEARCH_LENGTH
      ? 'Type a little more.'
      : 'No family matches. Try less, or register them.';
  return (
    <QueryState
      query={useFamilySearch(search)}
      empty={<EmptyState icon="search" message={message} />}>
      {({ items, hasMore }) => (
        <RowGroup footnote={hasMore && 'There are more matches. Type more to narrow them.'}>
          {items.map(family => (
            <ListRow
              key={family.id}
              left={<Avatar name={family.fullName} />}
              title={family.fullName}
              subtitle={describe(family)}
              aria-current={family.id === guardianId}
              className={family.id === guardianId ? 'rounded-2xl bg-inset' : ''}
              onPress={() => onOpen(family.id)}
            />
          ))}
        </RowGroup>
      )}
    </QueryState>
  );
}

export function Families({ search, onSearch, guardianId, onOpen }) {
  const isWide = useDeskWidth();
  const [isRegistering, setRegistering] = useState(false);
  const [justRegistered, setJustRegistered] = useState(null);
  const settled = useDebounced(search.trim());

  function openRegistered({ id }) {
    setRegistering(false);
    setJustRegistered(id);
    onOpen(id);
  }

  const finder = (
    <>
      <SearchField
        label="Name, phone, e-mail or child"
        value={search}
        onChange={onSearch}
        autoFocus={isWide}
      />
      {settled ? <Results search={settled} {...{ guardianId, onOpen }} /> : null}
      <Button
        variant="secondary"
        icon="person-add"
        label="Register a family"
        onPress={() => setRegistering(true)}
      />
      {settled || isWide ? null : (
        <Text variant="quiet" className="text-center">
          Find a family to book a visit or add a walk-in.
        </Text>
      )}
    </>
  );
  const panel = guardianId ? (
    <FamilyPanel
      key={guardianId}
      guardianId={guardianId}
      isNew={guardianId === justRegistered}
      onClose={() => onOpen(undefined)}
    />
  ) : (
    isWide && <EmptyState icon="people" message="Find a family to book a visit or add a walk-in." />
  );
  return (
    <>
      <Columns first={(isWide || !guardianId) && finder} second={panel} />
      {isRegistering ? (
        <RegisterSheet
          search={search.trim()}
          onDone={openRegistered}
          onClose={() => setRegistering(false)}
        />
      ) : null}
    </>
  );
}
