import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { formatDate } from '../../../../rules/clinic-time.js';
import { useAge } from '../../hooks/children/useAge';
import { Text } from '../common';
import { ChildAvatar } from './ChildAvatar';

// The name is never cut short: twins may differ only at its end. `children` go under the age.
export function ChildIdentity({ child, size, className, children }) {
  const age = useAge(child.dateOfBirth);
  return (
    <View className={twMerge('flex-row items-center gap-3', className)}>
      <ChildAvatar child={child} size={size} />
      <View className="flex-1">
        <Text variant="strong">{child.fullName}</Text>
        <Text variant="quiet">{`${age} · born ${formatDate(child.dateOfBirth)}`}</Text>
        {children}
      </View>
    </View>
  );
}
