import { useIsFocused } from '@react-navigation/native';
import { useCoveredCall } from '../../hooks/calls/useCoveredCall';
import { useOpenCall } from '../../hooks/calls/useOpenCall';
import { t } from '../../utils/i18n';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function describeDevices({ muted, cameraOn }) {
  if (cameraOn && muted) return { icon: 'videocam', text: t('Your camera is on. You are muted.') };
  if (cameraOn) return { icon: 'videocam', text: t('Your camera and microphone are on.') };
  if (muted) return { icon: 'mic-off', text: t('You are muted.') };
  return { icon: 'mic', text: t('Your microphone is on.') };
}

function Banner({ call }) {
  const openCall = useOpenCall();
  if (!useIsFocused()) return null;
  const { icon, text } = describeDevices(call);
  return (
    <Touchable
      onPress={() => openCall(call.appointmentId)}
      className="flex-row flex-wrap content-center items-center justify-center gap-x-2 bg-good-tint px-5 py-2">
      <Icon name={icon} size={18} color="good" />
      <Text className="shrink text-sm text-good">{text}</Text>
      <Text variant="label" className="text-good underline">
        {t('Back to call')}
      </Text>
    </Touchable>
  );
}

// On every screen that opens over a call.
export function CallBanner() {
  const call = useCoveredCall();
  return call ? <Banner call={call} /> : null;
}
