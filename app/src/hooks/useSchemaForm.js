import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';
import { useAction } from './useAction';

// react-hook-form over a schema from rules/, plus `submit`, `busy` and `error`. `send` gets the
// parsed values. The server's refusal shows at its fields, or else in `error`; `fieldOfCode`
// names the field for a code that comes without one.
export function useSchemaForm({ schema, defaultValues, send, fieldOfCode, onError, ...options }) {
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });

  function fieldErrors(error) {
    const field = fieldOfCode?.[error.code];
    const all = Object.entries(field ? { [field]: error.message } : (error.fields ?? {}));
    return all.filter(([name]) => get(form.getValues(), name) !== undefined);
  }

  const action = useAction(send, {
    ...options,
    onError(error, values) {
      fieldErrors(error).forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
      onError?.(error, values);
    },
  });
  const validateAndSend = form.handleSubmit(values => action.run(values), action.reset);

  return {
    ...form,
    submit: () => (action.busy ? undefined : validateAndSend()),
    busy: action.busy,
    error: action.error && fieldErrors(action.error).length === 0 ? action.error : null,
  };
}
