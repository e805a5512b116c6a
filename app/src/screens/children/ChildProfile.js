import { Screen } from '../../components/common';

export default function ChildProfile() {
  return <Screen title="Child profile" />;
}
