import { View } from 'react-native';
import { MAX_REASON_LENGTH } from '../../../../rules/booking.js';
import { t } from '../../utils/i18n';
import { Chip, Text } from '../common';
import { bindToForm, TextField } from '../inputs';

const commonReasons = () => [
  t('Fever'),
  t('Cough or cold'),
  t('Ear pain'),
  t('Rash'),
  t('Upset stomach'),
  t('Checkup'),
  t('Vaccination'),
  t('Follow-up'),
];

const partsOf = text => text.split(',').filter(part => part.trim() !== '');
const has = (text, reason) => partsOf(text).some(part => part.trim() === reason);

// A chip adds its words to the text, or takes them out, and leaves the rest as it was typed.
function toggled(text, reason) {
  const parts = partsOf(text);
  const changed = has(text, reason)
    ? parts.filter(part => part.trim() !== reason)
    : [...parts, ` ${reason}`];
  return changed.join(',').trim();
}

export const ReasonField = bindToForm(function ReasonField({ title, value, onChange, error }) {
  return (
    <View className="gap-3">
      <Text variant="heading">{title || t('What is the visit about?')}</Text>
      <View role="group" aria-label={t('Common reasons')} className="flex-row flex-wrap gap-2">
        {commonReasons().map(reason => (
          <Chip
            key={reason}
            role="checkbox"
            label={reason}
            selected={has(value, reason)}
            className="px-3"
            onPress={() => onChange(toggled(value, reason))}
          />
        ))}
      </View>
      <TextField
        label={t('Reason (optional)')}
        multiline
        limit={MAX_REASON_LENGTH}
        {...{ value, onChange, error }}
      />
    </View>
  );
});
