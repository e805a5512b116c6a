import { useEffect } from 'react';
import { noteForm } from '../../../../rules/schemas/records.js';
import { KIND_DISPLAY } from '../../utils/recordDisplay';
import { useRecordForm } from './useRecordForm';

const BLANK = {
  kind: 'visit_note',
  title: KIND_DISPLAY.visit_note.label,
  body: '',
  diagnosisSearch: '',
  diagnosisCode: '',
  diagnosisTitle: '',
  vitals: { weightKg: '', heightCm: '', tempC: '' },
};

// Until the doctor writes a title, it is the name of the kind.
const isDefaultTitle = title => Object.values(KIND_DISPLAY).some(({ label }) => label === title);

const isEmptyNote = ({ title, body, diagnosisSearch, diagnosisCode, vitals }) =>
  isDefaultTitle(title) &&
  [body, diagnosisSearch, diagnosisCode, ...Object.values(vitals)].join('').trim() === '';

// `draft` is a loaded useNoteDraft: the form starts from it, and every change goes to it.
export function useNoteForm({ childId, appointmentId, draft, onSuccess }) {
  const { lastTry, ...saved } = draft.saved ?? {};
  const form = useRecordForm({
    childId,
    schema: noteForm,
    defaultValues: { ...BLANK, ...saved, ...(appointmentId && { appointmentId }) },
    lastTry,
    onTry: attempt => draft.keep({ ...form.getValues(), lastTry: attempt }),
    onSuccess,
  });
  const { watch, setValue, clearErrors } = form;

  useEffect(() => {
    const changes = watch((values, { name }) => {
      if (!name) return;
      draft.keep(values);
      if (name === 'kind' && isDefaultTitle(values.title)) {
        setValue('title', KIND_DISPLAY[values.kind].label);
      }
      if (name === 'body') clearErrors('body');
    });
    return changes.unsubscribe;
  }, [watch, setValue, clearErrors, draft]);

  function submit() {
    if (form.file || !isEmptyNote(form.getValues())) return form.submit();
    const message = 'Write the note, or add a diagnosis, vitals or a file.';
    return form.setError('body', { message }, { shouldFocus: true });
  }

  return { ...form, submit };
}
