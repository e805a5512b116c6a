import { View } from 'react-native';
import { appointmentReason } from '../../../../rules/schemas/booking.js';
import { fromSchema } from '../../../../rules/text.js';
import { t } from '../../utils/i18n';
import { FilesField } from '../files/FilesField';
import { ReasonField } from './ReasonField';

export function reasonErrorOf({ reason }) {
  const message = appointmentReason.safeParse(reason).error?.issues[0].message;
  return message && t(fromSchema(message));
}

export function PhotosField(props) {
  return (
    <FilesField
      imagesOnly
      title={t('Photos')}
      addLabel={t('Add photos for the doctor')}
      {...props}
    />
  );
}

// Each child's reason and photos. `visits` are `{ child, reason, photos }`. The desk adds no photos.
export function VisitReasons({ visits, takesPhotos, onReason, onPhotos }) {
  const namesChild = visits.length > 1;
  return visits.map(({ child, reason, photos }) => (
    <View
      key={child.id}
      className="gap-3"
      {...(namesChild && { role: 'group', 'aria-label': child.fullName })}>
      <ReasonField
        title={namesChild && t('What is the visit for {{child}} about?', { child: child.fullName })}
        value={reason}
        error={reasonErrorOf({ reason })}
        onChange={text => onReason(child.id, text)}
      />
      {takesPhotos ? (
        <PhotosField files={photos} onChange={files => onPhotos(child.id, files)} />
      ) : null}
    </View>
  ));
}
