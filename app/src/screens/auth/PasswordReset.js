import { CodeSteps } from '../../components/auth/CodeSteps';
import { t } from '../../utils/i18n';

export default function PasswordReset({ route }) {
  return (
    <CodeSteps title={t('Reset your password')} typedEmail={route.params.email} resetsPassword />
  );
}
