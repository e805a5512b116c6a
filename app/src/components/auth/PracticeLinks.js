import { Linking, Platform, View } from 'react-native';
import { usePractice } from '../../hooks/account/usePractice';
import { t } from '../../utils/i18n';
import { PhoneLink, Text, Touchable } from '../common';

export function PrivacyLink() {
  const { privacyUrl } = usePractice();
  if (!privacyUrl) return null;
  const opening = Platform.select({
    web: { href: privacyUrl, hrefAttrs: { target: '_blank', rel: 'noreferrer' } },
    default: { onPress: () => Linking.openURL(privacyUrl) },
  });
  return (
    <Touchable role="link" {...opening} className="justify-center self-center">
      <Text variant="label" className="text-link">
        {t('Privacy policy')}
      </Text>
    </Touchable>
  );
}

export function PracticeLinks() {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      <PhoneLink phone={usePractice().phone} />
      <PrivacyLink />
    </View>
  );
}
