import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { isAdult } from '../../../../rules/age.js';
import { noteForm } from '../../../../rules/schemas/records.js';
import { fetchAppointment } from '../../services/appointments';
import { deleteLocalFile, persistFile } from '../../services/localFiles';
import { queryKeys } from '../../services/queryKeys';
import { t } from '../../utils/i18n';
import { KIND_DISPLAY } from '../../utils/recordDisplay';
import { toast } from '../../utils/toast';
import { useStableCallback } from '../useStableCallback';
import { useToday } from '../useToday';
import { confirmVitals } from './confirmVitals';
import { useRecordForm } from './useRecordForm';

const BLANK = {
  kind: 'visit_note',
  body: '',
  diagnosisSearch: '',
  diagnosisCode: '',
  diagnosisTitle: '',
  vitals: { weightKg: '', heightCm: '', tempC: '' },
};

// Until the doctor writes a title, it is the name of the kind.
const isDefaultTitle = title => Object.values(KIND_DISPLAY).some(({ label }) => t(label) === title);

const isEmptyNote = ({ title, body, diagnosisSearch, diagnosisCode, vitals }) =>
  isDefaultTitle(title) &&
  [body, diagnosisSearch, diagnosisCode, ...Object.values(vitals)].join('').trim() === '';

const useVisitDate = id =>
  useQuery({
    queryKey: queryKeys.appointments.detail(id),
    queryFn: () => fetchAppointment(id),
    select: visit => visit.date,
    enabled: Boolean(id),
  }).data;

// `draft` is a loaded useNoteDraft: the form starts from it, and every change goes to it. `child`
// is missing where the profile cannot be read, and then the age is unknown too.
export function useNoteForm({ childId, child, appointmentId, draft, onSuccess }) {
  const today = useToday();
  const { lastTry, file, childName, ...saved } = draft.saved ?? {};
  const besideValues = useRef({ lastTry, file, childName: child?.fullName ?? childName });
  const keptFromFamily = !child || isAdult(child.dateOfBirth, today);

  const form = useRecordForm({
    childId,
    schema: noteForm,
    defaultValues: {
      ...BLANK,
      title: t(KIND_DISPLAY[BLANK.kind].label),
      keptFromFamily,
      ...saved,
      ...(appointmentId && { appointmentId }),
    },
    firstFile: file,
    lastTry,
    onTry: attempt => keepDraft({ lastTry: attempt }),
    confirmFirst: values => !child || confirmVitals(values, child, today),
    onSuccess() {
      dropDraft();
      onSuccess();
    },
  });

  // A note about an earlier day's visit has that day, unless the doctor has chosen another.
  const visitDate = useVisitDate(appointmentId);
  const takeVisitDate = useStableCallback(() => {
    const isUntouched = !saved.occurredOn && form.getValues('occurredOn') === today;
    if (visitDate < today && isUntouched) form.setValue('occurredOn', visitDate);
  });
  useEffect(takeVisitDate, [visitDate, takeVisitDate]);

  const dropDraft = () => draft.drop(besideValues.current.file);

  function keepDraft(changes) {
    const beside = Object.assign(besideValues.current, changes);
    const values = form.getValues();
    const isWorthKeeping = beside.file || beside.lastTry || !isEmptyNote(values);
    return isWorthKeeping ? draft.keep({ ...values, ...beside }) : draft.drop();
  }

  const onChange = useStableCallback((values, name) => {
    keepDraft();
    if (name === 'kind' && isDefaultTitle(values.title)) {
      form.setValue('title', t(KIND_DISPLAY[values.kind].label));
    }
    if (name === 'body') form.clearErrors('body');
  });
  const { watch } = form;
  useEffect(
    () => watch((values, { name }) => name && onChange(values, name)).unsubscribe,
    [watch, onChange],
  );

  async function setFile(picked) {
    const before = besideValues.current.file;
    const kept = picked && (await persistFile(picked).catch(() => null));
    if (picked && !kept)
      toast(t('This device could not keep the file with the draft. Save before you leave.'), {
        tone: 'caution',
      });
    form.setFile(kept ?? picked);
    await keepDraft({ file: kept });
    if (before) await deleteLocalFile(before);
  }

  function submit() {
    if (form.file || !isEmptyNote(form.getValues())) return form.submit();
    const message = t('Write the note, or add a diagnosis, vitals or a file.');
    return form.setError('body', { message }, { shouldFocus: true });
  }

  return { ...form, setFile, submit, dropDraft };
}
