import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { offline } from '../services/ApiError';
import { refetch } from '../services/queryCache';
import { toast } from '../utils/toast';

const toastError = error => toast(error.message, { tone: 'bad' });

// A change on the server. With no connection it is refused at once, never queued.
// `run(input)` never throws: a failure goes to `error` and `onError`, by default a toast.
// The `invalidates` query keys are fetched again after a failure too, which often means that
// the screen was out of date.
export function useAction(perform, options = {}) {
  const { invalidates = [], onSuccess, onError = toastError, whenOffline = offline } = options;
  const queryClient = useQueryClient();

  const mutation = useMutation({
    mutationFn: async input => {
      if (!onlineManager.isOnline()) throw whenOffline();
      return perform(input);
    },
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, input) => onError?.(error, input),
    onSettled: () => invalidates.forEach(key => refetch(queryClient, key)),
  });

  return {
    run: mutation.mutate,
    busy: mutation.isPending,
    input: mutation.variables,
    result: mutation.data,
    error: mutation.error,
    reset: mutation.reset,
  };
}
