import { useQuery } from '@tanstack/react-query';
import { amendmentForm } from '../../../../rules/schemas/records.js';
import { VITALS } from '../../../../rules/vitals.js';
import { queryKeys } from '../../services/queryKeys';
import { changeRecord, fetchVersions } from '../../services/records';
import { useChild } from '../children/useChildren';
import { useSchemaForm } from '../useSchemaForm';
import { confirmVitals } from './confirmVitals';

const vitalNames = Object.keys(VITALS);

// The form in which a doctor amends their own entry.
export function useAmendmentForm(record, onSuccess) {
  const child = useChild(record.childId).data;
  const hasNewVitals = ({ vitals }) =>
    vitalNames.some(
      name => String(vitals[name] ?? '') !== form.formState.defaultValues.vitals[name],
    );

  const form = useSchemaForm({
    schema: amendmentForm,
    defaultValues: {
      title: record.title,
      occurredOn: record.occurredOn,
      body: record.body ?? '',
      diagnosisSearch: '',
      diagnosisCode: record.diagnosisCode ?? '',
      diagnosisTitle: record.diagnosisTitle ?? '',
      vitals: Object.fromEntries(
        vitalNames.map(name => [name, String(record.vitals?.[name] ?? '')]),
      ),
      keptFromFamily: record.keptFromFamily,
    },
    saves: 'changes',
    confirmFirst: values => !child || !hasNewVitals(values) || confirmVitals(values, child),
    // Parsed vitals are numbers, so they always look changed beside the text that the form began with.
    send({ vitals, ...changes }) {
      const sendsVitals = [{ vitals }, ...form.unanswered()].some(hasNewVitals);
      return changeRecord(record.id, sendsVitals ? { ...changes, vitals } : changes);
    },
    invalidates: [queryKeys.records.ofChild(record.childId), queryKeys.records.detail(record.id)],
    onSuccess,
  });
  return form;
}

export const useVersions = recordId =>
  useQuery({
    queryKey: queryKeys.records.versions(recordId),
    queryFn: () => fetchVersions(recordId),
    meta: { persist: false },
  });
