import { useState } from 'react';
import { View } from 'react-native';
import { formatBytes, MAX_FILE_BYTES } from '../../../../rules/files.js';
import { useFileChoice } from '../../hooks/files/useFileChoice';
import { t } from '../../utils/i18n';
import { ErrorNotice, ListRow, Loading, Notice, RowGroup } from '../common';
import { CameraCapture, prefersCameraApp } from './CameraCapture';

const NO_PHOTOS = 'Access to photos is off. Allow it in your settings, or choose a file.';
const NO_CAMERA = 'The camera is not available. Allow it in your settings, or choose a file.';

// The camera, the gallery and the device's files, as rows.
export function FileSources({ imagesOnly, limit, onPicked }) {
  const choice = useFileChoice({ imagesOnly, limit, onPicked });
  const [camera, setCamera] = useState('closed');
  const kinds = imagesOnly ? t('JPEG or PNG') : t('PDF, JPEG or PNG');
  const accessProblem = choice.photosDenied ? NO_PHOTOS : camera === 'unavailable' && NO_CAMERA;

  const openCamera = () => (prefersCameraApp() ? choice.fromCameraApp() : setCamera('open'));

  function onPhoto(photo) {
    setCamera('closed');
    choice.fromCamera(photo);
  }

  if (choice.busy) return <Loading />;
  return (
    <View className="gap-3">
      <ErrorNotice error={choice.error} />
      {accessProblem ? <Notice role="status" message={accessProblem} /> : null}
      <RowGroup>
        {accessProblem ? null : (
          <ListRow icon="photo-camera" title={t('Take a photo')} onPress={openCamera} />
        )}
        {choice.photosDenied ? null : (
          <ListRow
            icon="photo-library"
            title={t('Choose from gallery')}
            onPress={choice.fromGallery}
          />
        )}
        <ListRow
          icon="attach-file"
          title={t('Choose a file')}
          subtitle={`${kinds}, up to ${formatBytes(MAX_FILE_BYTES)}`}
          onPress={choice.fromFiles}
        />
      </RowGroup>
      {camera === 'open' ? (
        <CameraCapture
          onPhoto={onPhoto}
          onClose={() => setCamera('closed')}
          onUnavailable={() => setCamera('unavailable')}
        />
      ) : null}
    </View>
  );
}
