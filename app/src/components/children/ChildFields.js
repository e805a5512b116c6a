import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ageInWords, birthDateProblem } from '../../../../rules/age.js';
import { addDays } from '../../../../rules/calendar.js';
import { useToday } from '../../hooks/useToday';
import { ChoiceField, DateField, TextField } from '../common';
import { AllergyField } from './AllergyField';
import { PrimaryDoctorField } from './PrimaryDoctorField';

const SEXES = [
  { value: 'f', label: 'Female' },
  { value: 'm', label: 'Male' },
  { value: 'other', label: 'Other' },
];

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
      label="Date of birth"
      hint={isPlausible ? `Age: ${ageInWords(date, today)}` : undefined}
      // One day ahead, because a clinic in another time zone may already be in tomorrow.
      max={addDays(today, 1)}
    />
  );
}

function BloodGroupField({ control }) {
  const saved = useWatch({ control, name: 'bloodGroup' });
  const options = [...new Set([null, ...BLOOD_GROUPS, saved])].map(value => ({
    value,
    label: value ?? 'Not known',
  }));
  return <ChoiceField control={control} name="bloodGroup" label="Blood group" options={options} />;
}

// The fields of a useChildForm.
export function ChildFields({ control }) {
  return (
    <View className="gap-4">
      <TextField
        control={control}
        name="fullName"
        label="Child's full name"
        kind="name"
        autoComplete="off"
      />
      <BirthDateField control={control} />
      <ChoiceField control={control} name="sex" label="Sex" options={SEXES} />
      <AllergyField control={control} />
      <BloodGroupField control={control} />
      <PrimaryDoctorField control={control} name="primaryDoctorId" />
    </View>
  );
}
