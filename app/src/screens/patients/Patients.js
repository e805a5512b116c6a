import { Screen } from '../../components/common';

export default function Patients() {
  return <Screen title="Patients" />;
}
