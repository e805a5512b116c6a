import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useFamily } from '../../hooks/desk/useFamilies';
import { AppointmentList } from '../appointments/AppointmentList';
import { ChildIdentity } from '../children/ChildIdentity';
import {
  Avatar,
  MediaRow,
  Button,
  Card,
  IconButton,
  PhoneLink,
  QueryState,
  StatusPill,
  Text,
} from '../common';
import { NotOnAppNotice } from '../notices/NotOnAppNotice';
import { DeskAppointment } from './DeskAppointment';
import { AddChildSheet, AddressSheet, ContactSheet } from './FamilySheets';
import { WalkInSheet } from './WalkInSheet';

function Contact({ family, takesFocus, onEdit, onCorrect, onClose }) {
  const { fullName, phone, secondPhone, email, emailProven } = family;
  // Moves keyboard focus to this card, so that Tab skips the remaining search results.
  const card = useRef(null);
  useEffect(() => {
    if (takesFocus) card.current?.focus?.();
  }, [takesFocus]);
  return (
    <Card ref={card} tabIndex={-1} className="gap-1">
      <View className="flex-row items-center gap-3">
        <MediaRow picture={<Avatar name={fullName} />} className="flex-1">
          <Text variant="heading">{fullName}</Text>
        </MediaRow>
        {family.keptByDesk ? (
          <IconButton icon="edit" color="link" label="Correct name or phone" onPress={onEdit} />
        ) : null}
        <IconButton icon="close" color="quiet" label="Close this family" onPress={onClose} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <PhoneLink phone={phone} className="self-center" />
        <PhoneLink phone={secondPhone} className="self-center" />
        <View className="min-h-11 max-w-full flex-row flex-wrap items-center gap-x-2">
          <Text variant="quiet" className="shrink">
            {email ?? 'No e-mail address'}
          </Text>
          {email ? (
            <StatusPill
              className="self-center"
              {...(emailProven
                ? { label: 'Confirmed', tone: 'good' }
                : { label: 'Not confirmed', tone: 'caution' })}
            />
          ) : null}
          {emailProven ? null : (
            <Button
              variant="link"
              label={email ? 'Correct address' : 'Add address'}
              onPress={onCorrect}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

function Children({ family, onAdd, onWalkIn }) {
  const navigation = useNavigation();
  return (
    <Card
      title="Children"
      action={<Button variant="link" icon="add" label="Add a child" onPress={onAdd} />}>
      {family.children.length === 0 ? (
        <Text variant="quiet">Add a child to book a visit.</Text>
      ) : null}
      {family.children.map(child => (
        <View
          key={child.id}
          className="flex-row flex-wrap items-center gap-2 border-t border-line pt-3">
          <ChildIdentity child={child} className="shrink grow-[9] basis-56" />
          <View className="max-w-full grow flex-row flex-wrap gap-2">
            <Button
              pill
              label="Book"
              aria-label={`Book for ${child.fullName}`}
              className="grow"
              onPress={() =>
                navigation.navigate('BookAppointment', { guardianId: family.id, childId: child.id })
              }
            />
            <Button
              pill
              variant="secondary"
              label="Walk-in"
              aria-label={`Walk-in for ${child.fullName}`}
              className="grow"
              onPress={() => onWalkIn(child)}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

// A family that `isNew` has no child yet, so adding one opens by itself.
export function FamilyPanel({ guardianId, isNew, onClose }) {
  const query = useFamily(guardianId);
  const upcoming = useAppointments({ view: 'upcoming', guardianId });
  const [sheet, setSheet] = useState(
    isNew && !query.data?.children.length ? { name: 'child' } : null,
  );
  const close = () => setSheet(null);
  return (
    <>
      {query.isError && !query.data ? (
        <Button variant="link" label="Back to the search" onPress={onClose} />
      ) : null}
      <QueryState query={query}>
        {family => (
          <>
            <Contact
              {...{ family, onClose }}
              takesFocus={!isNew}
              onEdit={() => setSheet({ name: 'contact' })}
              onCorrect={() => setSheet({ name: 'address' })}
            />
            {family.keptByDesk ? (
              <NotOnAppNotice
                title={`${family.fullName} is not on the app`}
                message="Tell them of each booking or change by phone or in person."
              />
            ) : null}
            <Children
              family={family}
              onAdd={() => setSheet({ name: 'child' })}
              onWalkIn={child => setSheet({ name: 'walk-in', child })}
            />
            <Text variant="heading" className="px-1 pt-1">
              Upcoming visits here
            </Text>
            <AppointmentList
              query={upcoming}
              empty={
                <Text variant="quiet" className="px-1">
                  None at this clinic.
                </Text>
              }
              renderAppointment={appointment => (
                <DeskAppointment key={appointment.id} appointment={appointment} />
              )}
            />
            {sheet?.name === 'contact' ? <ContactSheet family={family} onClose={close} /> : null}
            {sheet?.name === 'address' ? <AddressSheet family={family} onClose={close} /> : null}
            {sheet?.name === 'child' ? <AddChildSheet family={family} onClose={close} /> : null}
            {sheet?.name === 'walk-in' ? <WalkInSheet child={sheet.child} onClose={close} /> : null}
          </>
        )}
      </QueryState>
    </>
  );
}
