import { t } from '../../utils/i18n';
import { Sheet } from '../common';
import { FileSources } from './FileSources';

// Gives up to `limit` files, by default one, to `onPicked(...files)`. The sheet stays open behind the
// system's picker, and closes once they are accepted.
export function FilePicker({ visible, title, imagesOnly, limit, onPicked, onClose }) {
  async function accept(...files) {
    await onPicked(...files);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title ?? (imagesOnly ? t('Add a photo') : t('Add a file'))}
      onClose={onClose}>
      <FileSources imagesOnly={imagesOnly} limit={limit} onPicked={accept} />
    </Sheet>
  );
}
