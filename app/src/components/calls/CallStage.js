import { View } from 'react-native';
import { msg } from '../../../../rules/text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../utils/i18n';
import { Avatar, StatusPill, Text } from '../common';
import { StreamSound, StreamView } from './StreamView';

const QUALITY = {
  good: { label: msg('Good connection'), tone: 'good', icon: 'signal-cellular-alt' },
  fair: { label: msg('Fair connection'), tone: 'caution', icon: 'signal-cellular-alt-2-bar' },
  poor: { label: msg('Poor connection'), tone: 'bad', icon: 'signal-cellular-alt-1-bar' },
};

const STATUS = {
  starting: msg('Getting ready…'),
  waiting: msg('Waiting for them to join'),
  connecting: msg('Connecting…'),
  reconnecting: msg('Reconnecting…'),
  live: msg('Connected'),
  placeholder: msg('Placeholder feed'),
  stopped: msg('Not connected'),
};

function SelfView({ call: { camera, facing } }) {
  // A webcam reports no facingMode. It faces its user, so it is mirrored too.
  const side = camera ? camera.getTracks()[0]?.getSettings().facingMode : facing;
  return (
    <View className="absolute bottom-3 right-3 h-28 w-20 items-center justify-center overflow-hidden rounded-xl border border-edge bg-inset">
      {camera ? (
        <StreamView inset stream={camera} label={t('Your video')} mirror={side !== 'environment'} />
      ) : (
        <Text variant="caption">
          {side === 'user' ? t('Front', { context: 'camera' }) : t('Back', { context: 'camera' })}
        </Text>
      )}
    </View>
  );
}

export function CallStage({ call, name }) {
  const { phase, other, leftBy, remoteAudio, remoteVideo } = call;
  const live = phase === 'live';
  const showsRemoteVideo = live && remoteVideo && other?.cameraOn && !call.audioOnly;
  const status =
    phase === 'waiting' && leftBy
      ? t('{{name}} has left the call', { name: leftBy })
      : t(STATUS[phase]);
  useAnnouncement(status);

  return (
    <View
      className={`min-h-[280px] grow overflow-hidden rounded-2xl ${showsRemoteVideo ? 'bg-black' : 'bg-card'}`}>
      {remoteAudio ? <StreamSound stream={remoteAudio} /> : null}
      {showsRemoteVideo ? (
        <StreamView stream={remoteVideo} label={t('Video of {{name}}', { name })} />
      ) : null}
      <View className="min-h-12 flex-row flex-wrap gap-2 p-3">
        {live && call.quality ? (
          <StatusPill {...QUALITY[call.quality]} label={t(QUALITY[call.quality].label)} />
        ) : null}
        {live && other?.muted ? (
          <StatusPill tone="quiet" icon="mic-off" label={t('They are muted')} />
        ) : null}
        {live && (call.audioOnly || other?.audioOnly) ? (
          <StatusPill
            tone="note"
            icon="videocam-off"
            label={call.audioOnly ? t('Audio only') : t('They chose audio only')}
          />
        ) : null}
      </View>
      {showsRemoteVideo ? null : (
        <View
          className={`grow items-center justify-center gap-2 px-5 ${call.cameraOn ? 'pb-32' : 'pb-12'}`}>
          <Avatar name={name} size={88} />
          <Text variant="strong" className="text-center">
            {name}
          </Text>
          <Text role="status" variant="quiet" className="text-center">
            {status}
          </Text>
        </View>
      )}
      {call.cameraOn ? <SelfView call={call} /> : null}
    </View>
  );
}
