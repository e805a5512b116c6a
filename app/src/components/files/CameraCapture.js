import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { withSystemDialog } from '../../utils/systemDialog';
import { toast } from '../../utils/toast';
import { Button, IconButton } from '../common';
import { FullScreen } from './FullScreen';

// The web would otherwise save a PNG, several times the size.
const PHOTO = { quality: 0.9, imageType: 'jpg' };

export default function CameraCapture({ onPhoto, onClose, onUnavailable }) {
  const camera = useRef(null);
  const [stage, setStage] = useState('asking');
  const [facing, setFacing] = useState('back');

  useEffect(() => {
    withSystemDialog(Camera.requestCameraPermissionsAsync).then(({ granted }) =>
      setStage(granted ? 'starting' : 'denied'),
    );
  }, []);

  useEffect(() => {
    if (stage === 'denied') onUnavailable();
  }, [stage, onUnavailable]);

  async function takePhoto() {
    setStage('taking');
    try {
      onPhoto({ uri: (await camera.current.takePictureAsync(PHOTO)).uri });
    } catch {
      toast('The camera was not ready. Try again.', { tone: 'bad' });
      setStage('ready');
    }
  }

  if (stage === 'asking' || stage === 'denied') return null;
  const flip = () => setFacing(facing === 'back' ? 'front' : 'back');
  return (
    <FullScreen
      title="Take a photo"
      action={<IconButton icon="flip-camera-android" label="Flip camera" onPress={flip} />}
      onClose={onClose}>
      <View className="flex-1 bg-black">
        <CameraView
          ref={camera}
          facing={facing}
          onCameraReady={() => setStage('ready')}
          onMountError={onUnavailable}
          style={{ flex: 1 }}
        />
      </View>
      <View className="w-full max-w-lg self-center px-5 py-3">
        <Button
          icon="photo-camera"
          label="Take photo"
          disabled={stage === 'starting'}
          busy={stage === 'taking'}
          onPress={takePhoto}
        />
      </View>
    </FullScreen>
  );
}
