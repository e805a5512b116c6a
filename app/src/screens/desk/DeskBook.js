import { Screen } from '../../components/common';

export default function DeskBook() {
  return <Screen title="Book" />;
}
