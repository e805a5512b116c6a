import { View } from 'react-native';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { HeldRows } from './HeldRow';

// Cards, each drawn by `children(item)`, that hold still while someone is at work among them.
export function HeldList({ items, children }) {
  const { rows, hold } = useHeldList(items, { growsAtEnd: true });
  return (
    <View className="gap-4" {...hold.props}>
      <HeldRows rows={rows}>{children}</HeldRows>
    </View>
  );
}
