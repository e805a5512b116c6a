import { Screen } from '../../components/common';

export default function Call() {
  return <Screen title="Call" />;
}
