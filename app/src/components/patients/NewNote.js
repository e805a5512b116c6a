import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useChild } from '../../hooks/children/useChildren';
import { useNoteDraft } from '../../hooks/records/useNoteDraft';
import { useNoteForm } from '../../hooks/records/useNoteForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, confirmDiscard, Notice, RowGroup, Text } from '../common';
import { ChildCard } from '../records/ChildCard';
import { KeepFromFamily } from '../records/RecordFields';
import { SaveFooter } from '../records/SaveFooter';
import { NoteFields } from './NoteFields';

function Readers({ control, isGone }) {
  const isKept = useWatch({ control, name: 'keptFromFamily' });
  const shared = isGone
    ? t('The family will see this entry, unless it deleted the profile.')
    : t('The family will see this entry once you save it.');
  return (
    <Text variant="quiet" className="text-center">
      {isKept ? t('Only doctors will see this entry.') : shared}
    </Text>
  );
}

function NoteForm({ Frame, childId, appointmentId, childQuery, draft, onClose }) {
  const child = childQuery.data;
  const isGone = childQuery.error?.status === 404;
  const scrollRef = useRef(null);
  const form = useNoteForm({
    childId,
    child,
    appointmentId,
    draft,
    onSuccess() {
      toast(isGone ? t("Filed with the child's other records") : t('Saved to the chart'));
      leave();
    },
  });
  // All else is in the draft, so leaving asks only about a file that the device could not keep.
  const allowLeaving = useLeaveGuard(Boolean(form.file) && !form.file.keptAs);

  function leave() {
    allowLeaving();
    onClose();
  }

  async function discard() {
    if (!(await confirmDiscard(t('Discard this note?')))) return;
    form.dropDraft();
    leave();
  }

  const footer = (
    <>
      <Readers control={form.control} isGone={isGone} />
      <SaveFooter form={form} icon="check" label={t('Save')} />
    </>
  );
  return (
    <Frame
      onClose={onClose}
      title={t('Add note')}
      subtitle={child?.fullName ?? draft.saved?.childName}
      scrollRef={scrollRef}
      footer={footer}>
      <ChildCard childId={childId} withCareFacts />
      {isGone ? (
        <Notice
          tone="caution"
          title={t('This profile was deleted, or merged with another.')}
          message={t(
            "You can still save this note. It is filed with the child's other records, which the clinic keeps.",
          )}
        />
      ) : null}
      {draft.saved ? (
        <Notice
          icon="edit-note"
          title={t('This is your unsaved draft.')}
          message={
            draft.saved.lastTry &&
            t(
              'It was sent before, and may be in the chart. Saving corrects that entry. For another note, discard this one first.',
            )
          }
        />
      ) : null}
      <NoteFields form={form} scrollRef={scrollRef} />
      <RowGroup>
        <KeepFromFamily control={form.control} />
      </RowGroup>
      <Button variant="link" label={t('Discard note')} disabled={form.busy} onPress={discard} />
    </Frame>
  );
}

// The editor of a new note. `Frame` is a Screen, or a panel that takes the same props and `onClose`.
// A note about a visit has its `appointmentId`.
export function NewNote(props) {
  const { Frame, childId, onClose } = props;
  const draft = useNoteDraft(childId);
  const childQuery = useChild(childId);
  // Who sees a new entry depends on the patient's age.
  const awaitsChild = childQuery.isLoading && !childQuery.isFetched && !childQuery.failureCount;
  const hasOpened = useRef(false);
  hasOpened.current ||= draft.saved !== undefined && !awaitsChild;
  if (!hasOpened.current) return <Frame title={t('Add note')} onClose={onClose} />;
  return <NoteForm {...props} {...{ childQuery, draft }} />;
}
