import { useFocusEffect } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import {
  readNoteDraft,
  readNoteDrafts,
  removeNoteDraft,
  writeNoteDraft,
} from '../../services/noteDrafts';

// A child's unsaved note, kept on the device. `saved` is undefined while it loads, then the draft
// or null.
export function useNoteDraft(childId) {
  const { store } = useSession();
  const [saved, setSaved] = useState();

  useEffect(() => {
    readNoteDraft(store, childId).then(setSaved);
  }, [store, childId]);

  return useMemo(
    () => ({
      saved,
      keep: draft => writeNoteDraft(store, childId, draft),
      drop: file => removeNoteDraft(store, childId, file),
    }),
    [saved, store, childId],
  );
}

// All of the doctor's unsaved notes, read again whenever the screen comes into view.
export function useNoteDrafts() {
  const { store } = useSession();
  const [drafts, setDrafts] = useState([]);
  useFocusEffect(
    useCallback(() => {
      readNoteDrafts(store).then(read => setDrafts(shown => replaceEqualDeep(shown, read)));
    }, [store]),
  );
  return drafts;
}

// Gives a function that resolves to whether a child has an unsaved note.
export function useHasNoteDraft() {
  const { store } = useSession();
  return async childId => Boolean(await readNoteDraft(store, childId));
}
