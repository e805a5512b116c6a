import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { t } from '../../utils/i18n';
import { Button } from '../common';
import { FileViewer } from '../files/FileViewer';

// The photos that the family added to a visit's reason. The desk cannot open them.
export function usePhotosOf({ photoKeys }) {
  const isDesk = useSession().user.role === 'staff';
  return isDesk ? [] : photoKeys.map(fileKey => ({ fileKey }));
}

// For a queue row or a call, which have no room for thumbnails.
export function VisitPhotosButton({ appointment, className }) {
  const photos = usePhotosOf(appointment);
  const [isOpen, setIsOpen] = useState(false);
  if (photos.length === 0) return null;
  const child = appointment.child.fullName;
  const label = t('{{count}} photos', { count: photos.length, defaultValue_one: '1 photo' });
  return (
    <>
      <Button
        pill
        variant="secondary"
        icon="photo-library"
        label={label}
        aria-label={`${label}: ${child}`}
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <FileViewer
        file={isOpen ? photos[0] : null}
        files={photos}
        title={child}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
