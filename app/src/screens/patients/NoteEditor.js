import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, confirmDiscard, Notice, RowGroup, Screen, Text } from '../../components/common';
import { NoteFields } from '../../components/patients/NoteFields';
import { ChildCard } from '../../components/records/ChildCard';
import { KeepFromFamily } from '../../components/records/RecordFields';
import { SaveFooter } from '../../components/records/SaveFooter';
import { useChild } from '../../hooks/children/useChildren';
import { useNoteDraft } from '../../hooks/records/useNoteDraft';
import { useNoteForm } from '../../hooks/records/useNoteForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { toast } from '../../utils/toast';

const MAY_BE_SAVED =
  'It was sent before, and may be in the chart. Saving corrects that entry. For another note, discard this one first.';

function Readers({ control, isGone }) {
  const isKept = useWatch({ control, name: 'keptFromFamily' });
  const shared = isGone
    ? 'The family will see this entry, unless it deleted the profile.'
    : 'The family will see this entry once you save it.';
  return (
    <Text variant="quiet" className="text-center">
      {isKept ? 'Only doctors will see this entry.' : shared}
    </Text>
  );
}

function NoteForm({ childId, appointmentId, childQuery, draft, navigation }) {
  const child = childQuery.data;
  const isGone = childQuery.error?.status === 404;
  const scrollRef = useRef(null);
  const form = useNoteForm({
    childId,
    child,
    appointmentId,
    draft,
    onSuccess() {
      toast(isGone ? "Filed with the child's other records" : 'Saved to the chart');
      leave();
    },
  });
  // All else is in the draft, so leaving asks only about a file that the device could not keep.
  const allowLeaving = useLeaveGuard(Boolean(form.file) && !form.file.keptAs);

  function leave() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function discard() {
    if (!(await confirmDiscard('Discard this note?'))) return;
    form.dropDraft();
    leave();
  }

  const footer = (
    <>
      <Readers control={form.control} isGone={isGone} />
      <SaveFooter form={form} icon="check" label="Save" />
    </>
  );
  return (
    <Screen
      title="Add note"
      subtitle={child?.fullName ?? draft.saved?.childName}
      scrollRef={scrollRef}
      footer={footer}>
      <ChildCard childId={childId} withCareFacts />
      {isGone ? (
        <Notice
          tone="caution"
          title="This profile was deleted, or merged with another."
          message="You can still save this note. It is filed with the child's other records, which the clinic retains."
        />
      ) : null}
      {draft.saved ? (
        <Notice
          icon="edit-note"
          title="This is your unsaved draft."
          message={draft.saved.lastTry && MAY_BE_SAVED}
        />
      ) : null}
      <NoteFields form={form} scrollRef={scrollRef} />
      <RowGroup>
        <KeepFromFamily control={form.control} />
      </RowGroup>
      <Button variant="link" label="Discard note" disabled={form.busy} onPress={discard} />
    </Screen>
  );
}

export default function NoteEditor({ route, navigation }) {
  const draft = useNoteDraft(route.params.childId);
  const childQuery = useChild(route.params.childId);
  // Who sees a new entry depends on the patient's age.
  const awaitsChild = childQuery.isLoading && !childQuery.isFetched && !childQuery.failureCount;
  const hasOpened = useRef(false);
  hasOpened.current ||= draft.saved !== undefined && !awaitsChild;
  if (!hasOpened.current) return <Screen title="Add note" />;
  return <NoteForm {...route.params} {...{ childQuery, draft, navigation }} />;
}
