import {
  onlineManager,
  replaceEqualDeep,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { offline } from '../services/ApiError';
import { refetch } from '../services/queryCache';
import { toast } from '../utils/toast';

const isSame = (one, other) => replaceEqualDeep(one, other) === one;

const toastError = error => toast(error.message, { tone: 'bad' });

// A change on the server. With no connection it is refused at once, never queued.
// `run(input)` never throws: a failure goes to `error` and `onError`, by default a toast.
// The `invalidates` query keys are fetched again after a failure too, which often means that
// the screen was out of date. A run that repeats the one under way is ignored.
export function useAction(perform, options = {}) {
  const { invalidates = [], onSuccess, onError = toastError, whenOffline = offline } = options;
  const queryClient = useQueryClient();
  const underWay = useRef(null);

  const mutation = useMutation({
    mutationFn: async input => {
      try {
        if (!onlineManager.isOnline()) throw whenOffline();
        return await perform(input);
      } finally {
        if (underWay.current?.input === input) underWay.current = null;
      }
    },
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, input) => onError?.(error, input),
    onSettled: () => invalidates.forEach(key => refetch(queryClient, key)),
  });

  const { mutate } = mutation;
  const run = useCallback(
    input => {
      if (underWay.current && isSame(underWay.current.input, input)) return;
      underWay.current = { input };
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
