import { useSession } from '../../context/SessionContext';
import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

export function CurrentPasswordField(props) {
  if (useSession().user.hasPassword === false) return null;
  return (
    <TextField name="currentPassword" label={t('Current password')} kind="password" {...props} />
  );
}
