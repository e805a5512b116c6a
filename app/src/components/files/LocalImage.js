import { useLocalFile } from '../../hooks/files/useFileContent';
import { Picture } from './Picture';

export function LocalImage({ file, ...picture }) {
  return <Picture content={useLocalFile(file)} {...picture} />;
}
