import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../components/common/confirmDiscard';

// React Navigation undoes a browser's Back that was held up, except to a page from before a reload.
// Such a Back comes as a reset to a state that was read from the address, and so has no key.
function keepAddress({ type, payload }) {
  if (type === 'RESET' && !payload.key) globalThis.history?.forward();
}

// Asks before Back discards what was typed. Call the result before leaving after a save.
// While there is a `stepBack`, every Back (the header's, Android's, a swipe) calls it instead.
export function useLeaveGuard(hasUnsavedChanges, stepBack) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedChanges || Boolean(stepBack), async ({ data }) => {
    if (!mayLeave.current) keepAddress(data.action);
    if (stepBack && !mayLeave.current && data.action.type !== 'POP_TO') return stepBack();
    const leave =
      mayLeave.current ||
      !hasUnsavedChanges ||
      (await confirmDiscard('Discard changes?', 'What you entered has not been saved.'));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    mayLeave.current = true;
  };
}
