import { useState } from 'react';
import { View } from 'react-native';
import { formatBytes, MAX_FILE_BYTES } from '../../../../rules/files.js';
import { useFileChoice } from '../../hooks/files/useFileChoice';
import { t } from '../../utils/i18n';
import { ErrorNotice, ListRow, Loading, Notice, RowGroup } from '../common';
import { CameraCapture, prefersCameraApp } from './CameraCapture';

// The camera, the gallery and the device's files, as rows.
export function FileSources({ imagesOnly, limit, onPicked }) {
  const choice = useFileChoice({ imagesOnly, limit, onPicked });
  const [camera, setCamera] = useState('closed');
  const size = formatBytes(MAX_FILE_BYTES);
  const accessProblem = choice.photosDenied
    ? t('Access to photos is off. Allow it in your settings, or choose a file.')
    : camera === 'unavailable' &&
      t('The camera is not available. Allow it in your settings, or choose a file.');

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
          subtitle={
            imagesOnly
              ? t('JPEG or PNG, up to {{size}}', { size })
              : t('PDF, JPEG or PNG, up to {{size}}', { size })
          }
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
