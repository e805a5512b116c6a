import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { UNSENT } from '../../services/personalStore';

// A child's unsaved note, kept on the device. `saved` is undefined while it loads, then the values
// or null.
export function useNoteDraft(childId) {
  const { store } = useSession();
  const key = `${UNSENT}note:${childId}`;
  const [saved, setSaved] = useState();

  useEffect(() => {
    store.getItem(key).then(text => setSaved(JSON.parse(text)));
  }, [store, key]);

  return useMemo(
    () => ({
      saved,
      keep: values => store.setItem(key, JSON.stringify(values)),
      drop: () => store.removeItem(key),
    }),
    [saved, store, key],
  );
}
