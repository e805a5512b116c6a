import { useEffect } from 'react';

const ask = event => event.preventDefault();

// Has the browser ask before the tab is closed or reloaded.
export function useClosingWarning(wouldLoseSomething) {
  useEffect(() => {
    if (!wouldLoseSomething) return;
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [wouldLoseSomething]);
}
