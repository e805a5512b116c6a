import { useNavigation } from '@react-navigation/native';
import { useApprovals } from '../../hooks/admin/useApprovals';
import { t } from '../../utils/i18n';
import { ListRow } from '../common';

// Shows only while the desk waits for an admin.
export function ApprovalsPrompt() {
  const navigation = useNavigation();
  const { data = [], hasNextPage } = useApprovals();
  if (data.length === 0) return null;
  const count = data.length;
  const title = hasNextPage
    ? t('Over {{number}} requests need approval', { number: count })
    : t('{{count}} requests need approval', {
        count,
        defaultValue_one: '1 request needs approval',
      });
  return (
    <ListRow
      icon="verified-user"
      tone="caution"
      title={title}
      subtitle={t('From the front desk')}
      onPress={() => navigation.navigate('Approvals')}
      className="rounded-2xl bg-card"
    />
  );
}
