import { Avatar } from '../common';

export const ChildAvatar = ({ child, size }) => <Avatar name={child.fullName} size={size} />;
