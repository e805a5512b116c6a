import { useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useSignOut } from '../../hooks/account/useSignOut';
import { t } from '../../utils/i18n';
import { Button, IconCircle, Text } from '../common';

// The cover must also hide an open sheet, and iOS cannot present two sibling modals at once.
function OnTop({ children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}

export const BlankCover = () => (
  <OnTop>
    <View aria-label={t('Hidden')} className="absolute inset-0 items-center justify-center bg-page">
      <IconCircle name="lock" size={72} />
    </View>
  </OnTop>
);

export function LockCover({ onUnlock }) {
  const signOut = useSignOut();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <OnTop>
      <View aria-modal className="absolute inset-0 justify-center gap-4 bg-page px-5">
        <View className="items-center gap-3 pb-4">
          <IconCircle name="lock" size={72} />
          <Text variant="title" role="heading">
            {t('The app is locked')}
          </Text>
          <Text className="text-center text-quiet">
            {t('Unlock it the way you unlock this device, or sign out and sign in again.')}
          </Text>
        </View>
        <Button label={t('Unlock')} onPress={onUnlock} />
        <Button label={t('Sign out')} variant="link" onPress={signOut} />
      </View>
    </OnTop>
  );
}
