import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { msg } from '../../../../rules/text.js';
import { useSession } from '../../context/SessionContext';
import { forgetChoices, restoreChoices } from '../../services/calls/callChoices';
import { createCallMedia, requestCallToken } from '../../services/calls/calls';
import { t } from '../../utils/i18n';
import { useAction } from '../useAction';
import { useOnline } from '../useConnection';
import { useCoveredCall } from './useCoveredCall';
import { useIsInCall } from './useIsInCall';

// It does not join by itself: the connection may come back when the phone is in a pocket.
const BACK_ONLINE = msg('Your connection is back. Join again when you are ready.');

// Tells the screens that open over the call what is live under them.
function useShareWhenCovered(appointmentId, childId, { microphone, muted, cameraOn }) {
  const isCovered = !useIsFocused() && Boolean(microphone);
  useEffect(() => {
    if (!isCovered) return undefined;
    useCoveredCall.setState({ appointmentId, childId, muted, cameraOn }, true);
    return () => useCoveredCall.setState(null, true);
  }, [isCovered, appointmentId, childId, muted, cameraOn]);
}

// Sound and picture pass the server by, so the doctor's device hangs up on a removed guardian.
function useDropRemovedGuardian(media, other, guardians) {
  const isDoctor = useSession().user.role === 'doctor';
  const isRemoved = isDoctor && other && guardians?.every(({ id }) => id !== other.userId);
  useEffect(() => {
    if (isRemoved) media.dropOther();
  }, [isRemoved, media]);
}

// Joins the appointment's call when the component appears, and leaves it when the component goes.
// With `takesOver` it replaces another guardian who is in the call.
export function useCall({ id, childId, type, roomName, guardians }, { takesOver }) {
  const { user, store } = useSession();
  const [media] = useState(() => createCallMedia({ user, takesOver, video: type === 'video' }));
  const online = useOnline();
  const call = useStore(media.state);
  const [quality, setQuality] = useState(null);
  const { run: join, error } = useAction(
    async () => {
      const { token, ...room } = await requestCallToken(id);
      await restoreChoices(store, roomName, media.state);
      media.join(token, room);
    },
    { onError: null },
  );

  useEffect(() => media.onQuality(setQuality), [media]);
  useEffect(() => {
    join();
    return media.leave;
  }, [join, media]);
  useEffect(() => {
    useIsInCall.setState(true);
    return () => useIsInCall.setState(false);
  }, []);
  useShareWhenCovered(id, childId, call);
  useDropRemovedGuardian(media, call.other, guardians);

  const refusal = error && {
    phase: 'stopped',
    stoppedBy: {
      cause: 'refused',
      detail: error.code === 'offline' && online ? t(BACK_ONLINE) : error.message,
    },
  };
  return {
    call: { ...call, quality, ...refusal },
    media,
    forgetChoices: () => forgetChoices(store),
  };
}
