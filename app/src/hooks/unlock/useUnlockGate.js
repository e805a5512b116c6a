import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { askToUnlock, watchBackgrounding } from '../../services/deviceUnlock';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

const KEY = 'unlock';

// The setting is stored for this user on this device and erased at sign-out, so signing in again
// always gets past the lock. `enabled` is null until it has been read.
export function useUnlockGate() {
  const { store } = useSession();
  const [enabled, setEnabled] = useState(store ? null : false);
  const [locked, setLocked] = useState(false);

  // A device with no passcode unlocks at once. That is safe, because removing a passcode requires
  // entering it.
  const unlock = useCallback(async () => {
    if ((await askToUnlock()) !== 'failed') setLocked(false);
  }, []);

  useEffect(() => {
    store
      ?.getItem(KEY)
      .catch(() => 'unreadable')
      .then(saved => {
        setLocked(Boolean(saved));
        setEnabled(Boolean(saved));
        if (saved) unlock();
      });
  }, [store, unlock]);

  useEffect(() => {
    if (enabled) return watchBackgrounding({ onLeave: () => setLocked(true), onReturn: unlock });
  }, [enabled, unlock]);

  async function choose(on) {
    const outcome = on ? await askToUnlock() : 'passed';
    if (outcome === 'no-lock') {
      toast(t("Set a screen lock in your phone's Settings first."), { tone: 'caution' });
    }
    if (outcome !== 'passed') return;
    try {
      await (on ? store.setItem(KEY, 'on') : store.removeItem(KEY));
      setEnabled(on);
    } catch {
      toast(t('This could not be saved on the device. Try again.'), { tone: 'bad' });
    }
  }

  return { enabled, locked, unlock, setEnabled: choose };
}
