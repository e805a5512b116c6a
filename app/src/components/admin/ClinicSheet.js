import { MAX_AFTER_HOURS_NOTE } from '../../../../rules/schemas/admin.js';
import { useClinicForm } from '../../hooks/admin/useClinicForm';
import { t } from '../../utils/i18n';
import { ChoiceField, FormSheet, TextField } from '../inputs';

const queueOrders = () => [
  { value: 'arrival', label: t('By arrival') },
  { value: 'booked', label: t('By booked time') },
];

export function ClinicSheet({ clinic, onClose }) {
  const form = useClinicForm(clinic, onClose);
  const { control } = form;
  return (
    <FormSheet title={clinic.id ? t('Edit clinic') : t('New clinic')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('Name')} kind="name" />
      <TextField
        control={control}
        name="timezone"
        label={t('Time zone')}
        hint={t('For example, America/New_York. Hours and visits use this time zone.')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('Phone')}
        hint={t('Families are told to call this number when it is urgent.')}
        kind="phone"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="address"
        label={t('Address')}
        onSubmitEditing={form.submit}
      />
      <ChoiceField
        control={control}
        name="queueOrder"
        label={t('Queue order')}
        hint={t('If you order by booked time, late families and walk-ins go to the back.')}
        options={queueOrders()}
      />
      <TextField
        control={control}
        name="afterHoursPhone"
        label={t('After-hours phone')}
        hint={t('Families see this and the next two while the clinic is closed.')}
        kind="phone"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="emergencyNumber"
        label={t('Emergency number')}
        hint={t('For example, 911.')}
        kind="phone"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="afterHoursNote"
        label={t('After-hours note')}
        limit={MAX_AFTER_HOURS_NOTE}
        multiline
      />
    </FormSheet>
  );
}
