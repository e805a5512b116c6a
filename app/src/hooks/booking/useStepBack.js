import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../../components/common/confirm';

// Makes every Back (the header's, Android's, a swipe) go one step back, and asks before the last
// one discards what was typed. Call the result before leaving on purpose.
export function useStepBack(stepBack, hasTyped) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(Boolean(stepBack) || hasTyped, async ({ data }) => {
    if (stepBack && !mayLeave.current) return stepBack();
    const leave =
      mayLeave.current ||
      (await confirm({
        title: 'Leave without booking?',
        message: 'The reason that you entered will be lost.',
        confirmLabel: 'Leave',
        cancelLabel: 'Keep booking',
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    mayLeave.current = true;
  };
}
