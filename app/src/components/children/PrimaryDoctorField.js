import { useState } from 'react';
import { useDoctors } from '../../hooks/booking/useDoctors';
import { t } from '../../utils/i18n';
import { DoctorPicker } from '../booking/DoctorPicker';
import { Button, Icon, QueryState, Sheet, Text, Touchable } from '../common';
import { bindToForm, Field } from '../inputs';
import { inputBox } from '../inputs/Field';

function nameOf(doctorId, doctors) {
  if (!doctorId) return t('None chosen');
  if (!doctors) return t('Chosen earlier');
  return doctors.find(({ id }) => id === doctorId)?.fullName ?? t('No longer at the practice');
}

export const PrimaryDoctorField = bindToForm(function PrimaryDoctorField(props) {
  const { value, onChange, error } = props;
  const doctors = useDoctors();
  const [choosing, setChoosing] = useState(false);
  const name = nameOf(value, doctors.data);

  function choose(doctorId) {
    onChange(doctorId);
    setChoosing(false);
  }

  const clear = (
    <Button variant="secondary" label={t('No primary doctor')} onPress={() => choose(null)} />
  );
  return (
    <Field
      label={t('Primary doctor (optional)')}
      hint={t(
        'This doctor is listed first when you book. You can message them before a first visit.',
      )}
      error={error}>
      <Touchable
        aria-label={t('Primary doctor: {{name}}', { name })}
        onPress={() => setChoosing(true)}
        className={`flex-row items-center gap-2 ${inputBox(error)}`}>
        <Text className={`flex-1 ${value ? '' : 'text-quiet'}`}>{name}</Text>
        <Icon name="expand-more" size={24} />
      </Touchable>
      <Sheet
        visible={choosing}
        title={t('Primary doctor')}
        onClose={() => setChoosing(false)}
        footer={value ? clear : null}>
        <QueryState query={doctors}>
          {all => <DoctorPicker doctors={all} chosen={{ id: value }} onChoose={choose} />}
        </QueryState>
      </Sheet>
    </Field>
  );
});
