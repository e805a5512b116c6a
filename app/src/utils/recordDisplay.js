import { msg } from '../../../rules/text.js';
import { formatDate, formatLocalDate } from './dates';
import { t } from './i18n';

export const KIND_DISPLAY = {
  visit_note: {
    label: msg('Visit note'),
    plural: msg('Visit notes'),
    empty: msg('No visit notes yet.'),
    icon: 'assignment',
    tone: 'brand',
  },
  lab_result: {
    label: msg('Lab result'),
    plural: msg('Lab results'),
    empty: msg('No lab results yet.'),
    icon: 'science',
    tone: 'note',
  },
  vaccination: {
    label: msg('Vaccination'),
    plural: msg('Vaccinations'),
    empty: msg('No vaccinations yet.'),
    icon: 'vaccines',
    tone: 'good',
  },
  prescription: {
    label: msg('Prescription'),
    plural: msg('Prescriptions'),
    empty: msg('No prescriptions yet.'),
    icon: 'medication',
    tone: 'caution',
  },
  document: {
    label: msg('Document'),
    plural: msg('Documents'),
    empty: msg('No documents yet.'),
    icon: 'description',
    tone: 'quiet',
  },
};

export const formatRecordDate = record => formatDate(record.occurredOn);

export const formatAuthorship = ({ authorRole, authorName: author, createdAt }) =>
  authorRole === 'guardian'
    ? t('Uploaded by {{author}} on {{date}}', { author, date: formatLocalDate(createdAt) })
    : t('Written by {{author}} on {{date}}', { author, date: formatLocalDate(createdAt) });

export const formatAmendment = ({ amendedAt }) =>
  amendedAt ? t('Amended on {{date}}', { date: formatLocalDate(amendedAt) }) : '';

export const filesOfRecord = ({ fileKey, fileMime, moreFiles }) =>
  fileKey ? [{ fileKey, mime: fileMime }, ...moreFiles] : [];

export const keptPill = () => ({ label: t('Kept from the family'), icon: 'lock', tone: 'caution' });

export const formatDiagnosis = ({ diagnosisCode, diagnosisTitle }) =>
  [diagnosisCode, diagnosisTitle].filter(Boolean).join(' · ');
