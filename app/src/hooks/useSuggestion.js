import { useEffect, useState } from 'react';
import { useSession } from '../context/SessionContext';

// A suggestion that stays until this person answers it on this device: [isOpen, close].
export function useSuggestion(name) {
  const { store } = useSession();
  const key = `answered:${name}`;
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    store.getItem(key).then(
      answered => setOpen(!answered),
      () => {},
    );
  }, [store, key]);

  function close() {
    setOpen(false);
    // On a full disk it is simply suggested again.
    store.setItem(key, 'yes').catch(() => {});
  }

  return [isOpen, close];
}
