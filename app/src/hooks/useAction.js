import {
  onlineManager,
  replaceEqualDeep,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { offline } from '../services/ApiError';
import { fetchUnlessPushed } from '../services/liveUpdates';
import {
  lookOnce,
  lookWhenReachable,
  notDone,
  outcomeUnknown,
  perhapsSaved,
} from '../services/lostReply';
import { refetch, whenIdle } from '../services/queryCache';
import { socket } from '../services/socket';
import { t } from '../utils/i18n';
import { noteOwnChange } from '../utils/ownChanges';
import { toast } from '../utils/toast';

const isSame = (one, other) => replaceEqualDeep(one, other) === one;

const toastError = error => toast(error.message, { tone: 'bad' });

// A change on the server. With no connection it is refused at once, never queued.
// `run(input)` never throws: a failure goes to `error` and `onError`, by default a toast. A run
// that repeats the one under way is ignored.
// - `invalidates` are query keys to fetch again. That happens after a failure too, which often
//   means that the screen was out of date.
// - `pushed` are keys that the socket updates. They are fetched only if it has not done so.
// - `findResult(input)` asks the server whether a change whose reply was lost has been made. It
//   resolves to the result if so, and otherwise to false.
// - `onUnknown(input)` is for a change that cannot be looked up. It runs once the screen has been
//   fetched again after a lost reply, to close a sheet that would still show the old state.
export function useAction(perform, options = {}) {
  const { invalidates = [], pushed = [], findResult, onSuccess, onUnknown } = options;
  const { onError = toastError, whenOffline = offline } = options;
  const queryClient = useQueryClient();
  const lastRun = useRef(null);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  // A form keeps its error beside its button, and is settled by sending it again.
  const reportsOutcome = Boolean(findResult) || onError === toastError;
  const lookFor = input => findResult && (async () => ({ result: await findResult(input) }));
  const fetchAgain = keys => Promise.all(keys.map(key => refetch(queryClient, key)));

  async function send(input) {
    if (!onlineManager.isOnline()) throw whenOffline();
    try {
      return await perform(input);
    } catch (error) {
      if (!error.details?.mayHaveActed) throw error;
      const found = findResult && (await lookOnce(lookFor(input)));
      if (!found) throw reportsOutcome ? outcomeUnknown() : perhapsSaved();
      if (!found.result) throw notDone();
      return found.result;
    }
  }

  async function settleLostReply(input) {
    const thisRun = lastRun.current;
    const found = await lookWhenReachable(queryClient, lookFor(input));
    await fetchAgain([...invalidates, ...pushed]);
    if (!found || !reportsOutcome || lastRun.current !== thisRun) return;
    mutation.reset();
    if (!findResult) {
      if (isMounted.current) onUnknown?.(input);
      const message = t(
        'The connection dropped. This screen is up to date now, so check if that worked.',
      );
      return toast(message, { tone: 'note' });
    }
    if (!found.result) return toastError(notDone());
    toast(t('Your last change went through.'));
    // Someone who has moved on must not be taken to another screen.
    if (isMounted.current) onSuccess?.(found.result, input);
  }

  const mutation = useMutation({
    mutationFn: input =>
      send(input).finally(() => {
        if (lastRun.current.input === input) lastRun.current.isOver = true;
      }),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError(error, input) {
      if (error.details?.mayHaveActed) settleLostReply(input);
      return onError?.(error, input);
    },
    onSettled(_result, error) {
      const isPushed = pushed.length > 0 && !error && socket.status() === 'ready';
      noteOwnChange();
      Promise.all([
        fetchAgain(invalidates),
        isPushed ? fetchUnlessPushed(queryClient, pushed, lastRun.current.at) : fetchAgain(pushed),
      ])
        .then(() => whenIdle(queryClient))
        .then(noteOwnChange);
    },
  });

  const { mutate } = mutation;
  const run = useCallback(
    input => {
      const last = lastRun.current;
      if (last && !last.isOver && isSame(last.input, input)) return;
      lastRun.current = { input, at: Date.now() };
      mutate(input);
    },
    [mutate],
  );

  return {
    run,
    busy: mutation.isPending,
    input: mutation.variables,
    result: mutation.data,
    error: mutation.error,
    reset: mutation.reset,
  };
}
