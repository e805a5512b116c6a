import { MAX_REASON_LENGTH } from '../../../../rules/booking.js';
import { useWalkInForm } from '../../hooks/desk/useFamilies';
import { useDesk } from '../../hooks/queue/useQueues';
import { toast } from '../../utils/toast';
import { ChoiceField, EmptyState, FormSheet, QueryState, Sheet, Text, TextField } from '../common';

function choiceOf({ doctor, dayOff, entries }) {
  const availability = dayOff ? 'away today' : `${entries.length} in the queue`;
  return { value: doctor.id, label: `${doctor.fullName} · ${availability}` };
}

function WalkInForm({ title, child, replacing, queues, onClose }) {
  const doctors = queues.map(({ doctor }) => doctor);
  const form = useWalkInForm({ child, doctors, replacing }, ({ doctor, queue }) => {
    const position = queue ? `number ${queue.position} ` : '';
    toast(`${child.fullName} is ${position}in the queue for ${doctor.fullName}.`);
    onClose();
  });
  const { control, submit } = form;
  return (
    <FormSheet submitLabel="Add to the queue" {...{ title, form, onClose }}>
      <ChoiceField
        control={control}
        name="doctorId"
        label="Doctor"
        options={queues.map(choiceOf)}
      />
      <TextField
        control={control}
        name="reason"
        label="Reason (optional)"
        limit={MAX_REASON_LENGTH}
        autoComplete="off"
        onSubmitEditing={submit}
      />
      {replacing ? (
        <Text variant="quiet">This cancels the visit with {replacing.doctor.fullName}.</Text>
      ) : null}
    </FormSheet>
  );
}

// `replacing` is the child's appointment of today with a doctor who is away.
export function WalkInSheet({ child, replacing, onClose }) {
  const desk = useDesk();
  const title = `Walk-in: ${child.fullName}`;
  const queues = desk.data?.items.filter(
    ({ doctor }) => doctor.active && doctor.id !== replacing?.doctorId,
  );
  if (queues?.length) return <WalkInForm {...{ title, child, replacing, queues, onClose }} />;
  return (
    <Sheet {...{ title, onClose }}>
      <QueryState query={desk}>
        {() => (
          <EmptyState icon="medical-services" message="No doctor here can take this child today." />
        )}
      </QueryState>
    </Sheet>
  );
}
