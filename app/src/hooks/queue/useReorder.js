import { useQueryClient } from '@tanstack/react-query';
import { inBookedOrder, isInConsult, movedTo } from '../../../../rules/queue.js';
import { queryKeys } from '../../services/queryKeys';
import { fetchQueue, moveEntry, orderByBookedTime } from '../../services/queue';
import { applyQueueFrame } from '../../services/queueUpdates';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useHeldList } from '../lists/useHeldList';
import { useAction } from '../useAction';
import { useStableCallback } from '../useStableCallback';

const idOf = entry => entry.appointmentId;
const indexIn = (queue, id) => queue.findIndex(entry => idOf(entry) === id);
const waitingOf = ({ entries }) => entries.filter(entry => !isInConsult(entry));
const changesNothing = (reorder, queue) =>
  reorder(queue).every((entry, index) => entry === queue[index]);

function byBookedTime(waiting) {
  const timesOf = entry => ({
    entry,
    scheduled: entry.appointment.scheduled,
    startsAt: Date.parse(entry.appointment.startsAt),
    enteredAt: Date.parse(entry.enteredAt),
  });
  return inBookedOrder(waiting.map(timesOf)).map(({ entry }) => entry);
}

// Takes an entry just past the rows that it passed on screen, wherever those are by now.
const movingPast = (id, passedIds, isDown) => queue => {
  const own = indexIn(queue, id);
  if (own < 0) return queue;
  const indexes = [own, ...passedIds.map(other => indexIn(queue, other))].filter(at => at >= 0);
  return movedTo(queue, queue[own], 1 + (isDown ? Math.max(...indexes) : Math.min(...indexes)));
};

// `run` takes `send()`, the request, and `reorder(waiting)`, the order that it should lead to.
function useOrderChange(doctorId) {
  const queryClient = useQueryClient();
  const shownQueue = () =>
    queryClient.getQueryData(queryKeys.queue.desk)?.items.find(one => one.doctorId === doctorId);
  return useAction(
    async ({ send }) => {
      const before = shownQueue();
      const queue = await send();
      // A frame that came meanwhile may be newer than this reply.
      if (shownQueue() === before) applyQueueFrame(queryClient, queue);
    },
    {
      pushed: [queryKeys.queue.desk],
      findResult: async ({ reorder }) =>
        changesNothing(reorder, waitingOf(await fetchQueue(doctorId))),
    },
  );
}

// The held `rows` of those who wait for one doctor, and the desk's ways to reorder them. A change
// shows before the server answers. `byBookedTime` is there only while it would change the order.
export function useReorder(queue, hold) {
  const { doctorId } = queue;
  const { run, busy, input } = useOrderChange(doctorId);
  const stored = waitingOf(queue);
  const waiting = (busy ? input.reorder(stored) : stored).map((entry, index) => ({
    ...entry,
    position: stored[index].position,
  }));
  // Each change of the desk's own is a new scope, so the rows follow it at once.
  const { rows } = useHeldList(waiting, { keyOf: idOf, hold, scope: input });

  // Returns whether there was a move to make.
  function moveTo(appointmentId, toIndex, { isSkip } = {}) {
    const from = rows.findIndex(({ key }) => key === appointmentId);
    const passedIds = rows
      .slice(Math.min(from, toIndex), Math.max(from, toIndex) + 1)
      .map(({ key }) => key);
    const reorder = movingPast(appointmentId, passedIds, toIndex > from);
    if (toIndex < 0 || changesNothing(reorder, waiting)) {
      hold.showOwnChange();
      const message = t('The queue has just changed, so nobody was moved. Check it and try again.');
      toast(message, { tone: 'caution' });
      return false;
    }
    const target = isSkip
      ? { behindId: rows[toIndex].key }
      : { toPosition: stored[indexIn(reorder(waiting), appointmentId)].position };
    run({ reorder, send: () => moveEntry(doctorId, { appointmentId, ...target }) });
    return true;
  }

  // The index of the nearest row above (-1) or below (1) that is still waiting, or else -1.
  function neighborOf(appointmentId, step) {
    const present = rows.filter(row => !row.isGone);
    return rows.indexOf(present[present.findIndex(({ key }) => key === appointmentId) + step]);
  }

  const sort = () => run({ send: () => orderByBookedTime(doctorId), reorder: byBookedTime });
  return {
    rows,
    count: waiting.length,
    drop: useStableCallback(moveTo),
    moveUp: useStableCallback(id => moveTo(id, neighborOf(id, -1))),
    skip: useStableCallback(id => moveTo(id, neighborOf(id, 1), { isSkip: true })),
    byBookedTime: changesNothing(byBookedTime, waiting) ? null : sort,
  };
}
