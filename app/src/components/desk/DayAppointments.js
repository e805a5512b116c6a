import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { addDays, dateIn } from '../../../../rules/calendar.js';
import { formatDay } from '../../../../rules/clinic-time.js';
import { date as dateSchema } from '../../../../rules/schemas/common.js';
import { useSession } from '../../context/SessionContext';
import { useClinics } from '../../hooks/admin/useClinics';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useDoctors } from '../../hooks/booking/useDoctors';
import { useNow } from '../../hooks/useNow';
import { useParamState } from '../../hooks/useParamState';
import { AppointmentList } from '../appointments/AppointmentList';
import {
  Card,
  ChoiceField,
  Columns,
  DateField,
  EmptyState,
  IconButton,
  QueryState,
  Text,
} from '../common';
import { DeskAppointment } from './DeskAppointment';

function AppointmentsOfDay({ today }) {
  const navigation = useNavigation();
  const date = dateSchema.safeParse(useRoute().params?.dayId).data ?? today;
  // The field holds partial dates while someone types. The list follows the last valid one.
  const [typed, setTyped] = useState(date);
  function enter(value) {
    setTyped(value);
    if (dateSchema.safeParse(value).success) navigation.setParams({ dayId: value });
  }
  const doctors = (useDoctors().data ?? []).map(({ id, fullName }) => ({
    value: id,
    label: fullName,
  }));
  const ids = doctors.map(({ value }) => value);
  const [doctorId, setDoctorId] = useParamState('doctorId', [undefined, ...ids]);
  const appointments = useAppointments({ date, doctorId }, { meta: { persist: date === today } });

  const filters = (
    <Card>
      <View className="flex-row flex-wrap items-end">
        <DateField
          label="Day"
          value={typed}
          onChange={enter}
          className="shrink grow basis-[9rem]"
        />
        <IconButton
          icon="chevron-left"
          repeatable
          label="Day before"
          onPress={() => enter(addDays(date, -1))}
        />
        <IconButton
          icon="chevron-right"
          repeatable
          label="Day after"
          onPress={() => enter(addDays(date, 1))}
        />
      </View>
      <ChoiceField
        label="Doctor"
        options={[{ label: 'All' }, ...doctors]}
        value={doctorId}
        onChange={setDoctorId}
      />
    </Card>
  );
  const list = (
    <>
      <Text variant="heading" className="px-1">
        {formatDay(date, today)}
      </Text>
      <AppointmentList
        query={appointments}
        empty={
          <EmptyState icon="event" message="No visits on this day. Find a family to book one." />
        }
        renderAppointment={appointment => (
          <DeskAppointment key={appointment.id} appointment={appointment} withContact />
        )}
      />
    </>
  );
  return <Columns first={filters} second={list} />;
}

export function DayAppointments() {
  const { clinicId } = useSession().user;
  const now = useNow(60_000);
  return (
    <QueryState query={useClinics()}>
      {clinics => (
        <AppointmentsOfDay
          today={dateIn(clinics.find(({ id }) => id === clinicId)?.timezone ?? 'UTC', now)}
        />
      )}
    </QueryState>
  );
}
