import { useChildForm } from '../../hooks/children/useChildForm';
import { useAddressForm, useContactForm, useRegisterForm } from '../../hooks/desk/useFamilies';
import { toast } from '../../utils/toast';
import { ChildFields } from '../children/ChildFields';
import { FormSheet, TextField } from '../common';

// The browser's autofill would offer the clerk's own details.
const fieldOf = ({ control, submit }) => ({
  control,
  onSubmitEditing: submit,
  autoComplete: 'off',
});

function ContactFields({ form }) {
  return (
    <>
      <TextField
        {...fieldOf(form)}
        name="fullName"
        label="Guardian's full name"
        kind="name"
        autoFocus
      />
      <TextField {...fieldOf(form)} name="phone" label="Phone" kind="phone" />
    </>
  );
}

export function RegisterSheet({ search, onDone, onClose }) {
  const form = useRegisterForm(search, onDone);
  return (
    <FormSheet title="Register a family" submitLabel="Register" {...{ form, onClose }}>
      <ContactFields form={form} />
      <TextField
        {...fieldOf(form)}
        name="email"
        label="E-mail (optional)"
        kind="email"
        hint="With it, the family can take over this account in the app, by a code."
      />
    </FormSheet>
  );
}

export function ContactSheet({ family, onClose }) {
  const form = useContactForm(family, onClose);
  return (
    <FormSheet title="Correct name or phone" {...{ form, onClose }}>
      <ContactFields form={form} />
    </FormSheet>
  );
}

export function AddressSheet({ family, onClose }) {
  const form = useAddressForm(family, () => {
    toast('Address saved.');
    onClose();
  });
  return (
    <FormSheet title={`E-mail for ${family.fullName}`} {...{ form, onClose }}>
      <TextField
        {...fieldOf(form)}
        name="email"
        label="E-mail"
        kind="email"
        hint="Be sure who is asking: this address opens the account. The change is logged and shown to the family."
        autoFocus
      />
    </FormSheet>
  );
}

export function AddChildSheet({ family, onClose }) {
  const form = useChildForm({ guardianId: family.id, onSuccess: onClose });
  return (
    <FormSheet
      title={`Add a child for ${family.fullName}`}
      submitLabel="Add child"
      {...{ form, onClose }}>
      <ChildFields control={form.control} />
    </FormSheet>
  );
}
