import { Screen } from '../../components/common';

export default function Clinics() {
  return <Screen title="Clinics" />;
}
