import { twMerge } from 'tailwind-merge';
import { useFormattedPhone } from '../../hooks/useFormattedPhone';
import { t } from '../../utils/i18n';
import { Icon } from './Icon';
import { linkProps } from './linkProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function PhoneLink({ phone, className }) {
  const formatted = useFormattedPhone(phone);
  if (!phone) return null;

  return (
    <Touchable
      aria-label={t('Call {{phone}}', { phone: formatted })}
      {...linkProps(`tel:${phone}`, t("This device can't make calls."))}
      className={twMerge('max-w-full flex-row items-center gap-1.5 self-start', className)}>
      <Icon name="call" size={16} color="link" />
      <Text variant="label" className="shrink text-link">
        {formatted}
      </Text>
    </Touchable>
  );
}
