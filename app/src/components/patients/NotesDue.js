import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useNotesDue } from '../../hooks/records/useNotesDue';
import { useNow } from '../../hooks/useNow';
import { formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, ListRow, RowGroup } from '../common';

const SHOWN_AT_FIRST = 4;
const SHOWN_MORE = 20;

// A doctor's completed visits that have no note yet.
export function NotesDue() {
  const navigation = useNavigation();
  const now = useNow();
  const { data: visits = [], hasNextPage, fetchNextPage } = useNotesDue();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (visits.length === 0) return null;

  function showMore() {
    setShown(shown + SHOWN_MORE);
    if (hasNextPage && visits.length < shown + SHOWN_MORE) fetchNextPage();
  }

  return (
    <RowGroup title={t('Visits with no note yet')}>
      {visits.slice(0, shown).map(visit => (
        <ListRow
          key={visit.id}
          icon="note-add"
          title={visit.child.fullName}
          subtitle={[formatAppointmentWhen(visit, now), visit.reason].filter(Boolean).join(' · ')}
          onPress={() =>
            navigation.navigate('NoteEditor', {
              childId: visit.childId,
              appointmentId: visit.id,
            })
          }
        />
      ))}
      {visits.length > shown || hasNextPage ? (
        <Button variant="link" label={t('Show more visits')} onPress={showMore} />
      ) : null}
    </RowGroup>
  );
}
