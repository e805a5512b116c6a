import { Screen } from '../../components/common';

export default function BookVisit() {
  return <Screen title="Book a visit" />;
}
