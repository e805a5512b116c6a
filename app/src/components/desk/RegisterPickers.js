import { useState } from 'react';
import { useDebounced } from '../../hooks/useDebounced';
import { t } from '../../utils/i18n';
import { Sheet } from '../common';
import { SearchField } from '../inputs';
import { FamilyResults, searchLabel } from './FamilyResults';
import { ChildEntry, FamilyEntry } from './RegisterEntries';

const PLAIN_ROW = 'bg-card px-0';

function SearchSheet({ title, firstSearch = '', renderRows, onClose }) {
  const [search, setSearch] = useState(firstSearch);
  const settled = useDebounced(search.trim());
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label={searchLabel()} value={search} onChange={setSearch} autoFocus />
      {settled ? (
        <FamilyResults search={settled} whenNone={t('Nobody matches.')} renderRows={renderRows} />
      ) : null}
    </Sheet>
  );
}

export function FamilyPicker({ exceptId, onPick, ...sheet }) {
  const renderRows = families =>
    families
      .filter(({ id }) => id !== exceptId)
      .map(family => (
        <FamilyEntry
          key={family.id}
          family={family}
          onPress={() => onPick(family)}
          className={PLAIN_ROW}
        />
      ));
  return <SearchSheet {...sheet} renderRows={renderRows} />;
}

// `onPick` gets the child with its `family`.
export function ChildPicker({ exceptId, onPick, ...sheet }) {
  function renderRows(families) {
    const found = families.flatMap(family => family.children.map(child => ({ ...child, family })));
    const byId = new Map(found.map(child => [child.id, child]));
    byId.delete(exceptId);
    return [...byId.values()].map(child => (
      <ChildEntry
        key={child.id}
        child={child}
        onPress={() => onPick(child)}
        className={PLAIN_ROW}
      />
    ));
  }
  return <SearchSheet {...sheet} renderRows={renderRows} />;
}
