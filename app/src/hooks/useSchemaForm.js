import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';
import { fallbackMessage } from '../../../rules/schemas/fallback.js';
import { fromSchema, isMessage } from '../../../rules/text.js';
import { t } from '../utils/i18n';
import { useAction } from './useAction';
import { useSaveAttempts } from './useSaveAttempts';

// The errors nest as the form's values do.
function wordErrors(errors) {
  if (typeof errors?.message !== 'string') return Object.values(errors ?? {}).forEach(wordErrors);
  const message = fromSchema(errors.message);
  if (isMessage(message)) errors.message = t(message);
}

const resolverOf =
  schema =>
  async (...input) => {
    const result = await zodResolver(schema, { error: fallbackMessage })(...input);
    wordErrors(result.errors);
    return result;
  };

// react-hook-form over a schema from rules/, plus `submit`, `busy` and `error`. `send` gets the
// parsed values, shaped by `saves` (see useSaveAttempts). The server's refusal shows at its fields,
// or else in `error`; `fieldOfCode` names the field for a code that comes without one.
// `confirmFirst(values)` may ask a question, and stops the save by resolving to false.
export function useSchemaForm(settings) {
  const { schema, defaultValues, send, saves, recover, confirmFirst, ...rest } = settings;
  const { fieldOfCode, onError, ...options } = rest;
  const form = useForm({ defaultValues, resolver: resolverOf(schema) });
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
