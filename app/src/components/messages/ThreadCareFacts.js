import { View } from 'react-native';
import { withoutAllergiesInWords } from '../../../../rules/allergies.js';
import { formatVitalBothWays } from '../../../../rules/vitals.js';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { itemLabel } from '../children/Allergies';
import { Text } from '../common';

function Fact({ label, value, className = '' }) {
  return (
    <Text variant="quiet" className="max-w-full">
      {label}:{' '}
      <Text variant="label" className={className}>
        {value}
      </Text>
    </Text>
  );
}

const weightInWords = ({ kg, date }) =>
  t('{{weight}} on {{date}}', {
    weight: formatVitalBothWays('weightKg', kg),
    date: formatDate(date),
  });

// What a doctor needs before advising on a dose. The child's age is in the title above.
export function ThreadCareFacts({ facts }) {
  if (!facts) {
    return (
      <Text variant="quiet" className="pt-2">
        {t('Allergies, medications and weight have not loaded yet.')}
      </Text>
    );
  }
  const { allergies, medicines, lastWeight } = facts;
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-0.5 pt-2">
      <Fact
        label={t('Allergies')}
        value={allergies.map(itemLabel).join('; ') || t(withoutAllergiesInWords(facts))}
        className={allergies.length > 0 ? 'text-bad' : ''}
      />
      <Fact
        label={t('Last weight')}
        value={lastWeight ? weightInWords(lastWeight) : t('Not recorded')}
      />
      <Fact label={t('Medications')} value={medicines.join('; ') || t('None listed')} />
    </View>
  );
}
