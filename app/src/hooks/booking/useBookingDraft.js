import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { deleteLocalFile } from '../../services/localFiles';
import { newId } from '../../utils/newId';
import { useStableCallback } from '../useStableCallback';

const KEY = 'booking-draft';

const draftFrom = ({ draftId, childId, doctorId, type, purpose, startsAt, clinicId }) => ({
  id: draftId ?? newId(),
  answers: {
    childIds: childId ? [childId] : [],
    doctorId,
    type,
    purpose,
    slot: startsAt && { doctorId, startsAt, clinicId },
  },
  revisited: null,
  day: null,
  reasons: {},
  photos: {},
  clientIds: {},
});

// A draft that 2.0.0 or 1.0.0 saved has one child and one reason.
function upgraded({ reason, answers: { childId, ...answers }, ...draft }) {
  if (draft.reasons) return { ...draft, answers };
  const reasons = { [childId ?? 'onlyChild']: reason };
  return { ...draft, answers: { ...answers, childIds: childId ? [childId] : [] }, reasons };
}

// The booking form's state, started from the screen's params. It is saved on the device until the
// screen is left, and its id is in the URL, so it survives a reload. Returns `[draft,
// change(fields)]`; the draft is undefined while it loads.
export function useBookingDraft(params) {
  const { store } = useSession();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blank] = useState(() => draftFrom(params));
  const [draft, setDraft] = useState(params.draftId ? undefined : blank);

  useEffect(() => {
    if (draft) return;
    store.getItem(KEY).then(text => {
      const saved = JSON.parse(text);
      setDraft(saved?.id === blank.id ? { ...blank, ...upgraded(saved) } : blank);
    });
  }, [store, draft, blank]);

  useEffect(() => {
    if (draft && isFocused) store.setItem(KEY, JSON.stringify(draft));
  }, [store, draft, isFocused]);

  const discard = useStableCallback(() => {
    store.removeItem(KEY);
    Object.values(draft?.photos ?? {})
      .flat()
      .forEach(deleteLocalFile);
  });
  useEffect(() => discard, [discard]);

  useEffect(() => {
    if (params.draftId !== blank.id) navigation.setParams({ draftId: blank.id });
  }, [navigation, params.draftId, blank]);

  return [draft, fields => setDraft(before => ({ ...before, ...fields }))];
}
