import { View } from 'react-native';
import { t } from '../../utils/i18n';

export function StepBar({ done, of }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('Step {{step}} of {{steps}}', { step: done, steps: of })}
      aria-valuemin={0}
      aria-valuemax={of}
      aria-valuenow={done}
      className="flex-row gap-1.5">
      {Array.from({ length: of }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < done ? 'bg-brand' : 'bg-line'}`}
        />
      ))}
    </View>
  );
}
