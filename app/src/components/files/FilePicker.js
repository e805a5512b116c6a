import { Sheet } from '../common';
import { FileSources } from './FileSources';

// The sheet stays open behind the system's picker, and closes once the chosen file is accepted.
export function FilePicker({ visible, title, imagesOnly, onPicked, onClose }) {
  async function accept(file) {
    await onPicked(file);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title ?? (imagesOnly ? 'Add a photo' : 'Add a file')}
      onClose={onClose}>
      <FileSources imagesOnly={imagesOnly} onPicked={accept} />
    </Sheet>
  );
}
