import { MAX_AFTER_HOURS_NOTE } from '../../../../rules/schemas/admin.js';
import { useClinicForm } from '../../hooks/admin/useClinicForm';
import { ChoiceField, FormSheet, TextField } from '../inputs';

const QUEUE_ORDERS = [
  { value: 'arrival', label: 'By arrival' },
  { value: 'booked', label: 'By booked time' },
];

export function ClinicSheet({ clinic, onClose }) {
  const form = useClinicForm(clinic, onClose);
  const { control } = form;
  return (
    <FormSheet title={clinic.id ? 'Edit clinic' : 'New clinic'} form={form} onClose={onClose}>
      <TextField control={control} name="name" label="Name" kind="name" />
      <TextField
        control={control}
        name="timezone"
        label="Time zone"
        hint="Such as America/New_York. Hours and visits are in this zone."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        hint="Families are told to call this number when it is urgent."
        kind="phone"
        autoComplete="off"
      />
      <TextField control={control} name="address" label="Address" onSubmitEditing={form.submit} />
      <ChoiceField
        control={control}
        name="queueOrder"
        label="Order of the queue"
        hint="By booked time, late families and walk-ins join at the back."
        options={QUEUE_ORDERS}
      />
      <TextField
        control={control}
        name="afterHoursPhone"
        label="After-hours phone"
        hint="Families see this and the next two while the clinic is closed."
        kind="phone"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="emergencyNumber"
        label="Emergency number"
        hint="Such as 911 or 112."
        kind="phone"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="afterHoursNote"
        label="After-hours note"
        limit={MAX_AFTER_HOURS_NOTE}
        multiline
      />
    </FormSheet>
  );
}
