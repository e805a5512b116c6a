import { t } from '../../utils/i18n';
import { EmptyState, QueryState, Sheet } from '../common';
import { ChoiceField } from '../inputs';

// The desk's queues whose doctor works today and, if a type is given, offers it.
export const queuesTaking = (desk, type) =>
  (desk?.items ?? []).filter(
    ({ doctor, worksToday }) =>
      doctor.active && worksToday && (!type || doctor.consultTypes.includes(type)),
  );

const choiceOf = ({ doctor, entries }) => ({
  value: doctor.id,
  label: t('{{doctor}} · {{count}} in the queue', {
    doctor: doctor.fullName,
    count: entries.length,
    defaultValue_one: '{{doctor}} · 1 in the queue',
  }),
});

export const DoctorChoice = ({ control, queues }) => (
  <ChoiceField
    control={control}
    name="doctorId"
    label={t('Doctor')}
    options={queues.map(choiceOf)}
  />
);

export function NoDoctorSheet({ title, desk, onClose }) {
  const message = t(
    'No doctor who works here today can take this. Give one hours, or book another day.',
  );
  return (
    <Sheet {...{ title, onClose }}>
      <QueryState query={desk}>
        {() => <EmptyState icon="medical-services" message={message} />}
      </QueryState>
    </Sheet>
  );
}
