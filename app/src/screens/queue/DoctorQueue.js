import { Screen } from '../../components/common';

export default function DoctorQueue() {
  return <Screen title="Queue" />;
}
