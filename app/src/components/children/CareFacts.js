import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { StatusPill, Text } from '../common';
import { Allergies } from './Allergies';
import { InterpreterPill } from './InterpreterPill';

// What anyone who treats the child must know first.
export function CareFacts({ child }) {
  const { medicines = [], interpreterLanguage } = child;
  return (
    <>
      <Allergies child={child} />
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="label">{t('Medications')}</Text>
        {medicines.map(medicine => (
          <StatusPill key={medicine} label={medicine} tone="caution" icon="medication" />
        ))}
        {medicines.length === 0 ? <StatusPill label={t('None listed')} tone="quiet" /> : null}
      </View>
      <InterpreterPill language={interpreterLanguage} />
    </>
  );
}
