import { useImageSource } from '../../hooks/files/useFileContent';
import { Avatar } from '../common';

export function ChildAvatar({ child, size }) {
  const source = useImageSource(child.photoKey, { thumb: true });
  return <Avatar name={child.fullName} source={source} size={size} />;
}
