import { format } from 'date-fns/format';

export const KIND_LOOKS = {
  visit_note: { label: 'Visit note', plural: 'Visit notes', icon: 'assignment', tone: 'brand' },
  lab_result: { label: 'Lab result', plural: 'Lab results', icon: 'science', tone: 'note' },
  vaccination: { label: 'Vaccination', plural: 'Vaccinations', icon: 'vaccines', tone: 'good' },
  prescription: {
    label: 'Prescription',
    plural: 'Prescriptions',
    icon: 'medication',
    tone: 'caution',
  },
  document: { label: 'Document', plural: 'Documents', icon: 'description', tone: 'quiet' },
};

export const dateOfRecord = record => format(new Date(record.createdAt), 'MMM d, yyyy');

export const diagnosisInWords = ({ diagnosisCode, diagnosisTitle }) =>
  [diagnosisCode, diagnosisTitle].filter(Boolean).join(' · ');
