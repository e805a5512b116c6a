import { Screen } from '../../components/common';

export default function DeskQueue() {
  return <Screen title="Queue" />;
}
