import { useSession } from '../../context/SessionContext';
import { TextField } from '../inputs';

export function CurrentPasswordField(props) {
  if (useSession().user.hasPassword === false) return null;
  return <TextField name="currentPassword" label="Current password" kind="password" {...props} />;
}
