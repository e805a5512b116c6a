import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../components/common/confirm';

// Asks before Back discards what was typed. Call the result before leaving after a save.
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const leave =
      mayLeave.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    mayLeave.current = true;
  };
}
