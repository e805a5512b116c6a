import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { createCallMedia, requestCallToken } from '../../services/calls/calls';
import { useAction } from '../useAction';

// Joins the appointment's call when the component appears, and leaves it when the component goes.
export function useCall({ id, type }) {
  const { role } = useSession().user;
  const [media] = useState(() => createCallMedia({ role, video: type === 'video' }));
  const call = useStore(media.state);
  const [quality, setQuality] = useState(null);
  const { run: join, error } = useAction(requestCallToken, {
    onSuccess: ({ token, ...room }) => void media.join(token, room),
    onError: null,
  });

  useEffect(() => media.onQuality(setQuality), [media]);
  useEffect(() => {
    join(id);
    return media.leave;
  }, [id, join, media]);

  const refusal = error && {
    phase: 'stopped',
    stoppedBy: { cause: 'refused', detail: error.message },
  };
  return { call: { ...call, quality, ...refusal }, media };
}
