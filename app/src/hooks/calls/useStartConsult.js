import { useState } from 'react';
import { isToday } from '../../../../rules/appointment-status.js';
import { isCall } from '../../../../rules/visit-type.js';
import { changeStatus, fetchAppointments } from '../../services/appointments';
import { startRemoteConsult } from '../../services/messages/conversations';
import { queryKeys } from '../../services/queryKeys';
import { findStepTaken } from '../../services/stepTaken';
import { now } from '../../utils/clock';
import { useAction } from '../useAction';
import { useOpenCall } from './useOpenCall';

// The child's calls with this doctor today that the doctor may mean. None if one is under way.
async function fetchCandidates({ childId, doctorId }) {
  const { items } = await fetchAppointments({ view: 'upcoming', childId, doctorId });
  const calls = items.filter(item => isCall(item.type) && isToday(item, now()));
  return calls.some(call => call.roomOpen) ? [] : calls;
}

async function findOpenCall({ childId, doctorId }) {
  const { items } = await fetchAppointments({ view: 'upcoming', childId, doctorId });
  return items.find(item => item.roomOpen);
}

// `begin` starts a consult of its own, unless the child has calls today: then they are `candidates`,
// and `start(appointment)` starts one of them, or with no argument a consult of its own.
export function useStartConsult(conversation) {
  const openCall = useOpenCall();
  const [candidates, setCandidates] = useState(null);
  const starting = useAction(
    booked => (booked ? changeStatus(booked.id, 'start') : startRemoteConsult(conversation)),
    {
      findResult: booked =>
        booked ? findStepTaken(booked.id, 'start') : findOpenCall(conversation),
      invalidates: [queryKeys.appointments.all, queryKeys.queue.all],
      onSuccess({ id }) {
        setCandidates(null);
        openCall(id);
      },
    },
  );
  const looking = useAction(() => fetchCandidates(conversation), {
    onSuccess: calls => (calls.length > 0 ? setCandidates(calls) : starting.run()),
  });
  return {
    candidates,
    busy: looking.busy || starting.busy,
    begin: () => looking.run(),
    start: starting.run,
    cancel: () => setCandidates(null),
  };
}
