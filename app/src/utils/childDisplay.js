import { ageInWords as ageMessage } from '../../../rules/age.js';
import { msg } from '../../../rules/text.js';
import { t } from './i18n';

export const SEX_LABELS = { f: msg('Female'), m: msg('Male'), other: msg('Other') };

export const ageInWords = (dateOfBirth, today) => t(ageMessage(dateOfBirth, today));

// "Sex: Female · Blood group: O+"
export const formatSexAndBloodGroup = ({ sex, bloodGroup }) =>
  [
    sex ? t('Sex: {{sex}}', { sex: SEX_LABELS[sex] }) : t('Sex: not known'),
    bloodGroup ? t('Blood type: {{bloodGroup}}', { bloodGroup }) : t('Blood type: not known'),
  ].join(' · ');
