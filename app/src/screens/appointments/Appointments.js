import { Screen } from '../../components/common';

export default function Appointments() {
  return <Screen title="Appointments" />;
}
