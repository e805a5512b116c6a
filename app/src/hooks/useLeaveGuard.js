import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../components/common/confirmDiscard';
import { t } from '../utils/i18n';

// When a browser's Back is blocked, React Navigation restores the URL, unless that history entry
// dates from before a reload. Such a Back arrives as a RESET with no state key, and is undone here.
function undoBrowserBack({ type, payload }) {
  if (type === 'RESET' && !payload.key) globalThis.history?.forward();
}

// Asks before Back discards what was typed. Call the result before leaving after a save.
// While there is a `stepBack`, every Back (the header's, Android's, a swipe) calls it instead.
export function useLeaveGuard(hasUnsavedChanges, stepBack) {
  const navigation = useNavigation();
  const canLeave = useRef(false);

  usePreventRemove(hasUnsavedChanges || Boolean(stepBack), async ({ data }) => {
    if (!canLeave.current) undoBrowserBack(data.action);
    if (stepBack && !canLeave.current && data.action.type !== 'POP_TO') return stepBack();
    const leave =
      canLeave.current ||
      !hasUnsavedChanges ||
      (await confirmDiscard(t('Discard changes?'), t('What you entered has not been saved.')));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    canLeave.current = true;
  };
}
