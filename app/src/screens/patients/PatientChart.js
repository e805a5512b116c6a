import { Screen } from '../../components/common';

export default function PatientChart() {
  return <Screen title="Chart" />;
}
