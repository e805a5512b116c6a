import { Screen } from '../../components/common';

export default function Staff() {
  return <Screen title="Staff" />;
}
