import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { t } from '../../utils/i18n';
import { withSystemDialog } from '../../utils/systemDialog';
import { toast } from '../../utils/toast';
import { CameraScreen } from './CameraScreen';

const PHOTO = { quality: 0.9 };

export const prefersCameraApp = () => false;

export function CameraCapture({ onPhoto, onClose, onUnavailable }) {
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
      toast(t('The camera was not ready. Try again.'), { tone: 'bad' });
      setStage('ready');
    }
  }

  if (stage === 'asking' || stage === 'denied') return null;
  const flip = () => setFacing(facing === 'back' ? 'front' : 'back');
  return (
    <CameraScreen stage={stage} onFlip={flip} onTake={takePhoto} onClose={onClose}>
      <CameraView
        ref={camera}
        facing={facing}
        onCameraReady={() => setStage('ready')}
        onMountError={onUnavailable}
        style={{ flex: 1 }}
      />
    </CameraScreen>
  );
}
