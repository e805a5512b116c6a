import { useSession } from '../../context/SessionContext';
import { useAccess } from '../../hooks/guardians/useAccess';
import { useRemoveRecord } from '../../hooks/records/useRecords';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, confirm, Notice } from '../common';

const textsFor = ({ authorRole }) =>
  authorRole === 'guardian'
    ? {
        confirmLabel: t('Delete'),
        title: t('Delete this document?'),
        message: t(
          'It will be removed from the chart, for you and for the doctors. This cannot be undone.',
        ),
        done: t('Document deleted'),
      }
    : {
        confirmLabel: t('Withdraw'),
        title: t('Withdraw this entry as a mistake?'),
        message: t(
          'It will be hidden from the family and from other doctors. The clinic keeps it.',
        ),
        done: t('Entry withdrawn'),
      };

// Its author removes a record. The main guardian also deletes what a former guardian uploaded.
function useMayRemove({ childId, authorId, authorRole }) {
  const { user } = useSession();
  const isOthersUpload =
    user.role === 'guardian' && authorRole === 'guardian' && authorId !== user.id;
  const guardians = useAccess(childId, { enabled: isOthersUpload }).data?.items ?? [];
  if (!isOthersUpload) return authorId === user.id;
  return guardians[0]?.id === user.id && guardians.every(({ id }) => id !== authorId);
}

export function RemoveRecord({ record, onRemoved }) {
  const mayRemove = useMayRemove(record);
  const { done, ...question } = textsFor(record);
  const removal = useRemoveRecord(record, () => {
    toast(done);
    onRemoved();
  });

  async function ask() {
    if (await confirm({ ...question, cancelLabel: t('Keep'), danger: true })) removal.run();
  }

  if (!mayRemove) {
    return (
      <Notice
        tone="quiet"
        icon="lock"
        message={t('Read-only. Only its author can change or remove this record.')}
      />
    );
  }
  return (
    <Button
      variant="danger"
      icon="delete"
      label={question.confirmLabel}
      busy={removal.busy}
      onPress={ask}
    />
  );
}
