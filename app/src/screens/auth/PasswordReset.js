import { CodeSteps } from '../../components/auth/CodeSteps';

export default function PasswordReset({ route }) {
  return <CodeSteps title="Reset your password" typedEmail={route.params.email} resetsPassword />;
}
