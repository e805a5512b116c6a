import { ageInWords, wholeMonths } from '../../../../rules/age.js';
import { formatVitalBothWays, implausibleVitals, VITALS } from '../../../../rules/vitals.js';
import { confirm } from '../../components/common/confirm';
import { t } from '../../utils/i18n';

// Asks before saving a value that is far from usual for the child's age on the entry's date.
export function confirmVitals({ vitals, occurredOn }, { dateOfBirth }, today) {
  const date = occurredOn ?? today;
  const names = implausibleVitals(vitals, wholeMonths(dateOfBirth, date));
  if (names.length === 0) return true;
  const lines = names.map(
    name => `${t(VITALS[name].label)}: ${formatVitalBothWays(name, vitals[name])}`,
  );
  return confirm({
    title: t('Is this right?'),
    message: [
      ...lines,
      t('Age: {{age}}', { age: ageInWords(dateOfBirth, date) }),
      '',
      t('This is very unusual. Check the number and its unit.'),
    ].join('\n'),
    confirmLabel: t('Save anyway'),
    cancelLabel: t('Correct it'),
    danger: true,
  });
}
