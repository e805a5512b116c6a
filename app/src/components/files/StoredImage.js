import { useStoredFile } from '../../hooks/files/useFileContent';
import { Picture } from './Picture';

export function StoredImage({ fileKey, thumb, ...picture }) {
  return <Picture content={useStoredFile(fileKey, { thumb })} {...picture} />;
}
