import { Screen } from '../../components/common';

export default function Messages() {
  return <Screen title="Messages" />;
}
