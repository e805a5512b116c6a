import { View } from 'react-native';
import { UNNAMED_ALLERGY, withoutAllergiesInWords } from '../../../../rules/allergies.js';
import { t } from '../../utils/i18n';
import { StatusPill, Text } from '../common';

// People's own words are never translated, but these are the import's.
export const itemLabel = item => (item === UNNAMED_ALLERGY ? t('Unnamed allergy') : item);

export function Allergies({ child }) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="label">{t('Allergies')}</Text>
      {child.allergies.map((allergy, index) => (
        <StatusPill key={index} label={itemLabel(allergy)} tone="bad" icon="warning" />
      ))}
      {child.allergies.length === 0 ? (
        <StatusPill
          label={t(withoutAllergiesInWords(child))}
          tone={child.noKnownAllergies ? 'good' : 'quiet'}
        />
      ) : null}
    </View>
  );
}
