import { Screen } from '../../components/common';

export default function AppointmentDetail() {
  return <Screen title="Appointment" />;
}
