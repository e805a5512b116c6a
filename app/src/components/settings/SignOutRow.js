import { useSignOut } from '../../hooks/account/useSignOut';
import { t } from '../../utils/i18n';
import { ListRow } from '../common';

export function SignOutRow() {
  return <ListRow icon="logout" title={t('Sign out')} right={null} onPress={useSignOut()} />;
}
