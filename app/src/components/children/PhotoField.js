import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { Button, IconCircle } from '../common';
import { FilePicker } from '../files/FilePicker';
import { LocalImage } from '../files/LocalImage';
import { StoredImage } from '../files/StoredImage';

const SIZE = 72;

function Photo({ picked, fileKey }) {
  const imageProps = {
    label: t("The child's photo"),
    className: 'rounded-full',
    style: { width: SIZE, height: SIZE },
  };
  if (picked) return <LocalImage file={picked} {...imageProps} />;
  if (fileKey) return <StoredImage fileKey={fileKey} thumb {...imageProps} />;
  return <IconCircle name="child-care" size={SIZE} />;
}

// Like every other field, a photo stays on the device until the form is saved.
export function PhotoField({ control }) {
  const { field: saved } = useController({ control, name: 'photoKey' });
  const { field: picked } = useController({ control, name: 'newPhoto' });
  const [picking, setPicking] = useState(false);
  const hasPhoto = Boolean(picked.value ?? saved.value);

  function remove() {
    picked.onChange(null);
    saved.onChange(null);
  }

  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <Photo picked={picked.value} fileKey={saved.value} />
      <Button
        pill
        variant="secondary"
        icon={hasPhoto ? undefined : 'photo-camera'}
        label={hasPhoto ? t('Change photo') : t('Add a photo')}
        onPress={() => setPicking(true)}
      />
      {hasPhoto ? (
        <Button
          variant="link"
          label={t('Remove')}
          aria-label={t('Remove photo')}
          onPress={remove}
        />
      ) : null}
      <FilePicker
        imagesOnly
        visible={picking}
        onPicked={picked.onChange}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}
