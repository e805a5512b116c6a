import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { Icon, Text, Touchable } from '../common';

const VARIANTS = {
  plain: { background: 'bg-inset', color: 'ink' },
  off: { background: 'bg-ink', color: 'card' },
  end: { background: 'bg-bad', color: 'card' },
};

function Control({ icon, label, variant = 'plain', ...props }) {
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable className="max-w-24 flex-1 items-center gap-1" {...props}>
      <View className={`h-14 w-14 items-center justify-center rounded-full ${background}`}>
        <Icon name={icon} size={26} color={color} />
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.3}
        className="text-center font-semibold text-ink web:text-[length:min(0.75rem,4.5vw)] web:leading-snug">
        {label}
      </Text>
    </Touchable>
  );
}

export function CallControls({ call: { phase, muted, cameraOn }, media, video, onEnd }) {
  const disabled = phase === 'starting' || phase === 'stopped';
  return (
    <View className="flex-row justify-center">
      <Control
        icon={muted ? 'mic-off' : 'mic'}
        label={muted ? t('Unmute') : t('Mute')}
        variant={muted ? 'off' : 'plain'}
        disabled={disabled}
        onPress={() => media.setMuted(!muted)}
      />
      {video ? (
        <>
          <Control
            icon={cameraOn ? 'videocam' : 'videocam-off'}
            label={cameraOn ? t('Stop camera') : t('Start camera')}
            variant={cameraOn ? 'plain' : 'off'}
            disabled={disabled}
            onPress={() => media.setCamera(!cameraOn)}
          />
          <Control
            icon="cameraswitch"
            label={t('Flip camera')}
            disabled={!cameraOn}
            onPress={media.flip}
          />
        </>
      ) : null}
      <Control icon="call-end" label={t('End call')} variant="end" onPress={onEnd} />
    </View>
  );
}
