import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { t } from '../../utils/i18n';
import { PhoneLink } from './PhoneLink';
import { Text } from './Text';

// This line is always on screen, so its font scaling is capped.
export function EmergencyLine({ phone, className }) {
  return (
    <View
      className={twMerge(
        '-mx-4 flex-row flex-wrap items-center justify-center gap-x-2',
        className,
      )}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.4}
        className="shrink text-center web:text-[length:min(0.75rem,5vw)] web:leading-snug">
        {phone ? t('Not for emergencies. Clinic:') : t('Not for emergencies.')}
      </Text>
      <PhoneLink phone={phone} />
    </View>
  );
}
