import { View } from 'react-native';
import { addDays } from '../../../../rules/calendar.js';
import { numbersRange } from '../../../../rules/schemas/numbers.js';
import { fromSchema } from '../../../../rules/text.js';
import { EmptyState, QueryState, Screen, Text } from '../../components/common';
import { ChoiceField, DateField } from '../../components/inputs';
import { Figures } from '../../components/numbers/Figures';
import { WaitChart } from '../../components/numbers/WaitChart';
import { useSession } from '../../context/SessionContext';
import { useClinics } from '../../hooks/clinics/useClinics';
import { useNumbers } from '../../hooks/clinics/useNumbers';
import { useToday } from '../../hooks/useToday';
import { t } from '../../utils/i18n';

const DAYS_AT_FIRST = 30;

function Numbers({ clinic, range }) {
  return (
    <QueryState query={useNumbers(clinic.id, range)}>
      {numbers => (
        <>
          <Figures title={clinic.name} figures={numbers} />
          <WaitChart hours={numbers.byHour} />
          {numbers.byDoctor.map(doctor => (
            <Figures key={doctor.doctorId} title={doctor.doctorName} figures={doctor} />
          ))}
          <Text variant="quiet" className="px-1">
            {t(
              "A wait runs from arrival to being called. An estimate was right if the child was called within the times given at check-in. A reply is timed from the family's first unanswered message, including nights and weekends.",
            )}
          </Text>
        </>
      )}
    </QueryState>
  );
}

// An admin chooses the clinic, and the desk has its own. The choices are in the address.
export default function ClinicNumbers({ route, navigation }) {
  const { user } = useSession();
  const today = useToday();
  const {
    clinicId,
    fromId: from = addDays(today, 1 - DAYS_AT_FIRST),
    toId: to = today,
  } = route.params ?? {};
  const [problem] = numbersRange.safeParse({ from, to }).error?.issues ?? [];
  const dateField = (name, value) => ({
    value,
    className: 'grow basis-40',
    error: problem?.path[0] === name ? t(fromSchema(problem.message)) : undefined,
    onChange: date => navigation.setParams({ [`${name}Id`]: date }),
  });
  const noClinic = (
    <EmptyState icon="local-hospital" message={t('Start by adding your first clinic.')} />
  );

  return (
    <Screen title={t('Clinic numbers')}>
      <View className="flex-row flex-wrap gap-3">
        <DateField label={t('From')} {...dateField('from', from)} />
        <DateField label={t('To')} {...dateField('to', to)} />
      </View>
      <QueryState query={useClinics()} empty={noClinic}>
        {all => {
          const clinics = all.filter(({ id }) => user.role === 'admin' || id === user.clinicId);
          const clinic = clinics.find(({ id }) => id === clinicId) ?? clinics[0];
          return (
            <>
              {clinics.length > 1 ? (
                <ChoiceField
                  label={t('Clinic')}
                  options={clinics.map(({ id, name }) => ({ value: id, label: name }))}
                  value={clinic.id}
                  onChange={id => navigation.setParams({ clinicId: id })}
                />
              ) : null}
              {clinic && !problem ? <Numbers clinic={clinic} range={{ from, to }} /> : null}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
