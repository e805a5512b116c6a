import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { formatPhone } from '../../../../rules/phone.js';
import { MIN_SEARCH_LENGTH } from '../../../../rules/schemas/guardians.js';
import { useOfferedOutcome } from '../../hooks/appointments/useOfferedOutcome';
import { useFamilySearch } from '../../hooks/desk/useFamilies';
import { useDebounced } from '../../hooks/useDebounced';
import { useNow } from '../../hooks/useNow';
import { formatDate, formatWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { ActionButton } from '../appointments/ActionButton';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { Avatar, Button, ListRow, QueryState, Sheet, Text } from '../common';
import { GuardianContacts } from '../guardians/GuardianContacts';
import { SearchField } from '../inputs';

function Matches({ search, onPick }) {
  const empty = (
    <Text variant="quiet">{t('No family matches. Register a new one under Families.')}</Text>
  );
  return (
    <QueryState query={useFamilySearch(search)} empty={empty}>
      {({ items }) =>
        items.flatMap(family =>
          family.children.map(child => (
            <ListRow
              key={family.id + child.id}
              left={<Avatar name={child.fullName} size={40} />}
              title={child.fullName}
              subtitle={[
                t('Born {{date}}', { date: formatDate(child.dateOfBirth) }),
                family.fullName,
                formatPhone(family.phone),
              ]
                .filter(Boolean)
                .join(' · ')}
              className="px-0 py-0"
              onPress={() => onPick({ guardianId: family.id, childId: child.id })}
            />
          )),
        )
      }
    </QueryState>
  );
}

// Finds the child for a free slot, and opens the rest of the booking.
export function FreeSlotSheet({ entry: { doctor, slot }, timezone, onClose }) {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const { startsAt, clinicId, purpose } = slot;
  function book(family) {
    onClose();
    navigation.navigate('BookAppointment', {
      ...family,
      doctorId: doctor.id,
      type: 'clinic',
      purpose: purpose === 'any' ? undefined : purpose,
      startsAt,
      clinicId,
    });
  }
  return (
    <Sheet title={t('Book with {{doctor}}', { doctor: doctor.fullName })} onClose={onClose}>
      <Text variant="strong">{formatWhen(startsAt, timezone, useNow())}</Text>
      <SearchField
        autoFocus
        label={t('Child, parent, phone or email')}
        value={typed}
        onChange={setTyped}
      />
      {search.length >= MIN_SEARCH_LENGTH ? <Matches search={search} onPick={book} /> : null}
    </Sheet>
  );
}

export function AppointmentSheet({ appointment, onMove, onClose }) {
  const navigation = useNavigation();
  const reschedule = useOfferedOutcome('reschedule', appointment);
  function openDetails() {
    onClose();
    navigation.navigate('AppointmentDetail', { appointmentId: appointment.id });
  }
  const actions = (
    <View className="flex-row flex-wrap gap-2">
      {reschedule && !reschedule.refusal ? (
        <Button pill icon="open-with" label={t('Move')} onPress={onMove} />
      ) : null}
      <ActionButton appointment={appointment} action="cancel" inList />
      <Button pill variant="secondary" label={t('Details')} onPress={openDetails} />
    </View>
  );
  return (
    <Sheet title={t('Visit')} footer={actions} onClose={onClose}>
      <AppointmentCard appointment={appointment} className="p-0" />
      <GuardianContacts of={appointment} />
    </Sheet>
  );
}
