import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { t } from '../../utils/i18n';
import { Avatar, Button, Columns, EmptyState, ListRow, Text } from '../common';
import { SearchField } from '../inputs';
import { FamilyPanel } from './FamilyPanel';
import { FamilyResults, searchLabel } from './FamilyResults';
import { RegisterSheet } from './FamilySheets';
import { describeFamily } from './RegisterEntries';

function Results({ search, guardianId, onOpen }) {
  const renderRow = family => (
    <ListRow
      key={family.id}
      left={<Avatar name={family.fullName} />}
      title={family.fullName}
      subtitle={describeFamily(family)}
      aria-current={family.id === guardianId}
      className={family.id === guardianId ? 'rounded-2xl bg-inset' : ''}
      onPress={() => onOpen(family.id)}
    />
  );
  return (
    <FamilyResults
      search={search}
      whenNone={t('No family matches. Try a shorter search, or register them.')}
      renderRows={families => families.map(renderRow)}
    />
  );
}

function RegisterTools() {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      <Button
        variant="link"
        label={t('Possible duplicates')}
        onPress={() => navigation.navigate('Duplicates')}
      />
      <Button
        variant="link"
        label={t('Import families')}
        onPress={() => navigation.navigate('ImportFamilies')}
      />
    </View>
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
      <SearchField label={searchLabel()} value={search} onChange={onSearch} autoFocus={isWide} />
      {settled ? <Results search={settled} {...{ guardianId, onOpen }} /> : null}
      <Button
        variant="secondary"
        icon="person-add"
        label={t('Register a family')}
        onPress={() => setRegistering(true)}
      />
      {settled || isWide ? null : (
        <Text variant="quiet" className="text-center">
          {t('Find a family to book a visit or add a walk-in.')}
        </Text>
      )}
      <RegisterTools />
    </>
  );
  const panel = guardianId ? (
    <FamilyPanel
      key={guardianId}
      guardianId={guardianId}
      isNew={guardianId === justRegistered}
      onOpen={onOpen}
    />
  ) : (
    isWide && (
      <EmptyState icon="people" message={t('Find a family to book a visit or add a walk-in.')} />
    )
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
