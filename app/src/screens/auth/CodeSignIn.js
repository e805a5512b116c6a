import { CodeSteps } from '../../components/auth/CodeSteps';

export default function CodeSignIn({ route }) {
  return <CodeSteps title="Sign in by code" typedEmail={route.params.email} />;
}
