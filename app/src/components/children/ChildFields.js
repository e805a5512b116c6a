import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ageInWords, birthDateProblem } from '../../../../rules/age.js';
import { addDays } from '../../../../rules/calendar.js';
import { useToday } from '../../hooks/useToday';
import { SEX_LABELS } from '../../utils/childDisplay';
import { t } from '../../utils/i18n';
import { ChoiceField, DateField, TextField } from '../inputs';
import { ChildNameField } from './ChildNameField';
import { AllergyField, MedicineField } from './ListFields';
import { PrimaryDoctorField } from './PrimaryDoctorField';

const BLOOD_GROUPS = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'];

// Showing the age lets the parent notice a mistyped year before saving.
function BirthDateField({ control }) {
  const today = useToday();
  const date = useWatch({ control, name: 'dateOfBirth' });
  const isPlausible = date && !birthDateProblem(date, today);
  return (
    <DateField
      control={control}
      name="dateOfBirth"
      label={t('Date of birth')}
      hint={isPlausible ? t('Age: {{age}}', { age: ageInWords(date, today) }) : undefined}
      // One day ahead, because a clinic in another time zone may already be in tomorrow.
      max={addDays(today, 1)}
    />
  );
}

function BloodGroupField({ control }) {
  const saved = useWatch({ control, name: 'bloodGroup' });
  const options = [...new Set([null, ...BLOOD_GROUPS, saved])].map(value => ({
    value,
    label: value ?? t('Not known'),
  }));
  return (
    <ChoiceField control={control} name="bloodGroup" label={t('Blood type')} options={options} />
  );
}

// The fields of a useChildForm.
export function ChildFields({ control }) {
  return (
    <View className="gap-4">
      <ChildNameField control={control} />
      <BirthDateField control={control} />
      <ChoiceField
        control={control}
        name="sex"
        label={t('Sex')}
        options={Object.entries(SEX_LABELS).map(([value, label]) => ({ value, label: t(label) }))}
      />
      <AllergyField control={control} />
      <MedicineField control={control} />
      <BloodGroupField control={control} />
      <TextField
        control={control}
        name="interpreterLanguage"
        label={t('Interpreter needed (optional)')}
        hint={t(
          'Enter the language, such as Spanish or sign language. The front desk and the doctor will see it.',
        )}
        kind="name"
        autoComplete="off"
      />
      <PrimaryDoctorField control={control} name="primaryDoctorId" />
    </View>
  );
}
