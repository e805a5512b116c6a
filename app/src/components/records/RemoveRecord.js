import { useRemoveRecord } from '../../hooks/records/useRecords';
import { toast } from '../../utils/toast';
import { Button, confirm } from '../common';

const TEXTS = {
  guardian: {
    confirmLabel: 'Delete',
    title: 'Delete this document?',
    message: 'It goes from the chart, for you and for the doctors. This cannot be undone.',
    done: 'Document deleted',
  },
  doctor: {
    confirmLabel: 'Withdraw',
    title: 'Withdraw this entry as made in error?',
    message: 'It is hidden from the family and from other doctors. The clinic retains it.',
    done: 'Entry withdrawn',
  },
};

export function RemoveRecord({ record, onRemoved }) {
  const { done, ...question } = TEXTS[record.authorRole];
  const removal = useRemoveRecord(record, () => {
    toast(done);
    onRemoved();
  });

  async function ask() {
    if (await confirm({ ...question, cancelLabel: 'Keep', danger: true })) removal.run();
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
