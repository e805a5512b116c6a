import { Screen } from '../../components/common';

export default function Schedule() {
  return <Screen title="Schedule" />;
}
