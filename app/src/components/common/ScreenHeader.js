import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { t } from '../../utils/i18n';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The header does not scroll, so its font scaling is capped.
export function ScreenHeader({ title, subtitle, right, onBack, isTab, className }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const goBack = onBack ?? (!isTab && navigation.canGoBack() ? navigation.goBack : null);

  return (
    <View className={`min-h-[68px] flex-row items-center gap-2 px-5 py-2.5 ${className}`}>
      {goBack ? (
        <IconButton icon="arrow-back" label={t('Back')} onPress={goBack} className="-ml-3" />
      ) : null}
      <View className="flex-1">
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="web:text-[length:min(1.375rem,8vw)] web:leading-tight">
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="quiet"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="web:text-[length:min(0.875rem,5.5vw)] web:leading-snug">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
      {isTab ? (
        <Touchable
          aria-label={t('Settings')}
          onPress={() => navigation.navigate('Settings')}
          className="items-center justify-center rounded-full">
          <Avatar name={user.fullName} />
        </Touchable>
      ) : null}
    </View>
  );
}
