import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';
import { useAction } from './useAction';
import { useSaveAttempts } from './useSaveAttempts';

// react-hook-form over a schema from rules/, plus `submit`, `busy` and `error`. `send` gets the
// parsed values, shaped by `saves` (see useSaveAttempts). The server's refusal shows at its fields,
// or else in `error`; `fieldOfCode` names the field for a code that comes without one.
// `confirmFirst(values)` may ask a question, and stops the save by resolving to false.
export function useSchemaForm(settings) {
  const { schema, defaultValues, send, saves, recover, confirmFirst, ...rest } = settings;
  const { fieldOfCode, onError, ...options } = rest;
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const attempts = useSaveAttempts({ send, saves, recover });

  function fieldErrors(error) {
    const field = fieldOfCode?.[error.code];
    const all = Object.entries(field ? { [field]: error.message } : (error.fields ?? {}));
    return all.filter(([name]) => get(form.getValues(), name) !== undefined);
  }

  const action = useAction(values => attempts.save(values, form.formState.defaultValues), {
    ...options,
    onError(error, values) {
      fieldErrors(error).forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
      onError?.(error, values);
    },
  });
  const validateAndSend = form.handleSubmit(async values => {
    if (!confirmFirst || (await confirmFirst(values))) action.run(values);
  }, action.reset);

  return {
    ...form,
    submit: () => (action.busy ? undefined : validateAndSend()),
    busy: action.busy,
    error: action.error && fieldErrors(action.error).length === 0 ? action.error : null,
    clearError: action.reset,
    unanswered: attempts.unanswered,
  };
}
