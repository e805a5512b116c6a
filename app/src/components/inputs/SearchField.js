import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../utils/i18n';
import { inputBox } from './Field';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

export function SearchField({ label, value, onChange, ...input }) {
  const { colors } = useAppearance();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className={twMerge(inputBox(), 'px-11')}
        {...input}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" size={22} />
      </View>
      {value ? (
        <IconButton
          icon="close"
          label={t('Clear search')}
          color="quiet"
          onPress={() => onChange('')}
          className="absolute right-1"
        />
      ) : null}
    </View>
  );
}
