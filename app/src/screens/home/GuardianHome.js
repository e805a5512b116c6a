import { Screen } from '../../components/common';

export default function GuardianHome() {
  return <Screen title="Home" />;
}
