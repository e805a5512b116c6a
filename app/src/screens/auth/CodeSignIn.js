import { CodeSteps } from '../../components/auth/CodeSteps';
import { t } from '../../utils/i18n';

export default function CodeSignIn({ route }) {
  return <CodeSteps title={t('Sign in with a code')} typedEmail={route.params.email} />;
}
