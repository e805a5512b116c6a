import { Screen } from '../../components/common';

export default function Records() {
  return <Screen title="Records" />;
}
