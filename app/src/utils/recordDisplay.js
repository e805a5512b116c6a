import { formatDate, formatLocalDate } from './dates';
import { t } from './i18n';

export const KIND_DISPLAY = {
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

export const formatRecordDate = record => formatDate(record.occurredOn);

export const formatAuthorship = ({ authorRole, authorName, createdAt }) =>
  authorRole === 'guardian'
    ? `Uploaded by ${authorName} on ${formatLocalDate(createdAt)}`
    : `Written by ${authorName} on ${formatLocalDate(createdAt)}`;

export const formatAmendment = ({ amendedAt }) =>
  amendedAt ? t('Amended on {{date}}', { date: formatLocalDate(amendedAt) }) : '';

export const filesOfRecord = ({ fileKey, fileMime, moreFiles = [] }) =>
  fileKey ? [{ fileKey, mime: fileMime }, ...moreFiles] : [];

export const KEPT_DISPLAY = { label: 'Kept from the family', icon: 'lock', tone: 'caution' };

export const formatDiagnosis = ({ diagnosisCode, diagnosisTitle }) =>
  [diagnosisCode, diagnosisTitle].filter(Boolean).join(' · ');
