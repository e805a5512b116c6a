import { useClinicForm } from '../../hooks/admin/useClinics';
import { FormSheet, TextField } from '../common';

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
    </FormSheet>
  );
}
