import { MAX_REASON_LENGTH } from '../../../../rules/booking.js';
import { useWalkInForm } from '../../hooks/desk/useFamilies';
import { useDesk } from '../../hooks/queue/useQueues';
import { toast } from '../../utils/toast';
import { ChoiceField, FormSheet, QueryState, Sheet, TextField } from '../common';

function choiceOf({ doctor, dayOff, entries }) {
  const standing = dayOff ? 'away today' : `${entries.length} in the queue`;
  return { value: doctor.id, label: `${doctor.fullName} · ${standing}` };
}

function WalkInForm({ title, child, queues, onClose }) {
  const doctors = queues.map(({ doctor }) => doctor);
  const form = useWalkInForm(child, doctors, ({ doctor, queue }) => {
    const place = queue ? `number ${queue.position} ` : '';
    toast(`${child.fullName} is ${place}in the queue for ${doctor.fullName}.`);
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
    </FormSheet>
  );
}

export function WalkInSheet({ child, onClose }) {
  const desk = useDesk();
  const title = `Walk-in: ${child.fullName}`;
  const queues = desk.data?.items.filter(({ doctor }) => doctor.active);
  if (queues) return <WalkInForm {...{ title, child, queues, onClose }} />;
  return (
    <Sheet {...{ title, onClose }}>
      <QueryState query={desk} />
    </Sheet>
  );
}
