import { useState } from 'react';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useFamily } from '../../hooks/desk/useFamilies';
import { t } from '../../utils/i18n';
import { AppointmentList } from '../appointments/AppointmentList';
import { Button, QueryState, Text } from '../common';
import { NotOnAppNotice } from '../notices/NotOnAppNotice';
import { ChildMenu } from './ChildMenu';
import { DeskAppointment } from './DeskAppointment';
import { FamilyChildren } from './FamilyChildren';
import { FamilyContact } from './FamilyContact';
import { ChildInviteSheet, FamilyInviteSheet } from './FamilyInvitations';
import { AddChildSheet, AddressSheet, ContactSheet } from './FamilySheets';
import { FamilyDoubleSheet } from './MergeSheets';
import { RestoreChildSheet } from './RestoreChildSheet';
import { WalkInSheet } from './WalkInSheet';

const SHEETS = {
  contact: ContactSheet,
  address: AddressSheet,
  invite: FamilyInviteSheet,
  merge: FamilyDoubleSheet,
  child: AddChildSheet,
  restore: RestoreChildSheet,
  'walk-in': WalkInSheet,
  'invite-to-child': ChildInviteSheet,
  'child-menu': ChildMenu,
};

// A family that `isNew` has no child yet, so adding one opens by itself. `onOpen(guardianId)` opens
// another family, or none.
export function FamilyPanel({ guardianId, isNew, onOpen }) {
  const query = useFamily(guardianId);
  const upcoming = useAppointments({ view: 'upcoming', guardianId });
  const [sheet, setSheet] = useState(
    isNew && !query.data?.children.length ? { name: 'child' } : null,
  );
  const OpenSheet = SHEETS[sheet?.name];
  const openSheet = (name, child) => setSheet({ name, child });
  const closeSheet = () => setSheet(null);
  const closeFamily = () => onOpen(undefined);

  function openFamily(id) {
    closeSheet();
    onOpen(id);
  }

  return (
    <>
      {query.isError ? (
        <Button variant="link" label={t('Back to the search')} onPress={closeFamily} />
      ) : null}
      <QueryState query={query}>
        {family => (
          <>
            <FamilyContact
              family={family}
              takesFocus={!isNew}
              onOpen={openSheet}
              onClose={closeFamily}
            />
            {family.keptByDesk ? (
              <NotOnAppNotice
                title={t('{{family}} is not on the app', { family: family.fullName })}
                message={t('Tell them about each booking or change by phone or in person.')}
              />
            ) : null}
            <FamilyChildren family={family} onOpen={openSheet} />
            <Text variant="heading" className="px-1 pt-1">
              {t('Upcoming visits here')}
            </Text>
            <AppointmentList
              query={upcoming}
              empty={
                <Text variant="quiet" className="px-1">
                  {t('None booked.')}
                </Text>
              }
              renderAppointment={appointment => (
                <DeskAppointment key={appointment.id} appointment={appointment} />
              )}
            />
            {OpenSheet ? (
              <OpenSheet
                family={family}
                child={sheet.child && { ...sheet.child, family }}
                onOpenFamily={openFamily}
                onClose={closeSheet}
              />
            ) : null}
          </>
        )}
      </QueryState>
    </>
  );
}
