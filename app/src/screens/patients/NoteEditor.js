import { Button, confirmDiscard, Notice, Screen } from '../../components/common';
import { NoteFields } from '../../components/patients/NoteFields';
import { ChildCard } from '../../components/records/ChildCard';
import { SaveFooter } from '../../components/records/SaveFooter';
import { useChild } from '../../hooks/children/useChildren';
import { useNoteDraft } from '../../hooks/records/useNoteDraft';
import { useNoteForm } from '../../hooks/records/useNoteForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { toast } from '../../utils/toast';

function NoteForm({ childId, appointmentId, draft, navigation }) {
  const child = useChild(childId).data;
  const form = useNoteForm({
    childId,
    appointmentId,
    draft,
    onSuccess() {
      toast('Saved to the chart');
      leaveWithoutDraft();
    },
  });
  // The text is saved as a draft, so leaving asks for confirmation only if a file was chosen.
  const allowLeaving = useLeaveGuard(Boolean(form.file));

  function leaveWithoutDraft() {
    draft.drop();
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const discard = async () => (await confirmDiscard('Discard this note?')) && leaveWithoutDraft();

  return (
    <Screen
      title="Add note"
      subtitle={child?.fullName}
      footer={<SaveFooter form={form} icon="check" label="Save" />}>
      <ChildCard childId={childId} withAllergies />
      <Notice
        icon="visibility"
        title={draft.saved && 'This is your unsaved draft.'}
        message="The guardian will see this note once you save it."
      />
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
