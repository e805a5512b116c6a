import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../utils/i18n';
import { IconButton, Text } from '../common';
import { FormScroll } from '../common/keyboard';
import { NewNote } from '../patients/NewNote';

function Panel({ title, scrollRef, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="complementary"
      aria-label={title}
      className="w-2/5 max-w-[560px] border-l border-line bg-card"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="min-h-[68px] flex-row items-center gap-2 pl-5 pr-3">
        <Text variant="heading" className="flex-1 font-bold text-lg">
          {title}
        </Text>
        <IconButton icon="close" label={t('Close the note')} color="quiet" onPress={onClose} />
      </View>
      <View className="flex-1 bg-page">
        <FormScroll ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-5 py-4">{children}</View>
        </FormScroll>
      </View>
      {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
    </View>
  );
}

// Closing it keeps the note as a draft.
export function NoteBesideCall({ appointment: { id, childId }, onClose }) {
  return <NewNote Frame={Panel} appointmentId={id} {...{ childId, onClose }} />;
}
