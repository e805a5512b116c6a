import { useEffect } from 'react';
import { Button, confirm, Notice, Screen } from '../../components/common';
import { NoteFields } from '../../components/patients/NoteFields';
import { ChildCard } from '../../components/records/ChildCard';
import { SaveFooter } from '../../components/records/SaveFooter';
import { useNoteDraft } from '../../hooks/records/useNoteDraft';
import { useRecordForm } from '../../hooks/records/useRecordForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { KIND_LOOKS } from '../../utils/recordLooks';
import { toast } from '../../utils/toast';

const BLANK = {
  kind: 'visit_note',
  title: KIND_LOOKS.visit_note.label,
  body: '',
  diagnosisCode: '',
  diagnosisTitle: '',
  vitals: { weightKg: '', heightCm: '', tempC: '' },
};

const isKindsName = title => Object.values(KIND_LOOKS).some(({ label }) => label === title);

function NoteForm({ childId, appointmentId, draft, navigation }) {
  const form = useRecordForm({
    childId,
    defaultValues: { ...BLANK, appointmentId, ...draft.saved },
    onSuccess() {
      toast('Saved to the chart');
      leaveWithoutDraft();
    },
  });
  const { watch, setValue } = form;
  // The text is kept as a draft, so only a chosen file is worth a question.
  const allowLeaving = useLeaveGuard(Boolean(form.file));

  useEffect(() => {
    const changes = watch((values, { name }) => {
      if (!name) return;
      draft.keep(values);
      if (name === 'kind' && isKindsName(values.title))
        setValue('title', KIND_LOOKS[values.kind].label);
    });
    return changes.unsubscribe;
  }, [watch, setValue, draft]);

  function leaveWithoutDraft() {
    draft.drop();
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function discard() {
    const question = {
      title: 'Discard this note?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (await confirm({ ...question, danger: true })) leaveWithoutDraft();
  }

  return (
    <Screen
      title="Add note"
      subtitle={draft.saved ? 'Continuing your unsaved draft' : 'Kept as a draft until you save'}
      footer={<SaveFooter form={form} icon="check" label="Save" />}>
      <ChildCard childId={childId} withAllergies />
      <Notice icon="visibility" message="The guardian will see this note once you save it." />
      <NoteFields form={form} />
      <Button variant="link" label="Discard note" disabled={form.busy} onPress={discard} />
    </Screen>
  );
}

export default function NoteEditor({ route, navigation }) {
  const draft = useNoteDraft(route.params.childId);
  if (draft.saved === undefined) return <Screen title="Add note" />;
  return <NoteForm {...route.params} draft={draft} navigation={navigation} />;
}
