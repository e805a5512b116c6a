import { Screen } from '../../components/common';

export default function Conversation() {
  return <Screen title="Conversation" />;
}
