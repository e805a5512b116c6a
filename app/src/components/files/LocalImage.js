import { useFile } from '../../hooks/files/useFileContent';
import { Picture } from './Picture';

export function LocalImage({ file, ...picture }) {
  return <Picture content={useFile(file)} {...picture} />;
}
