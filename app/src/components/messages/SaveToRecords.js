import { useSaveToRecords } from '../../hooks/messages/useSaveToRecords';
import { Button } from '../common';

export function SaveToRecords({ group, childId, className }) {
  const { save, busy, isSaved, open } = useSaveToRecords(group, childId);
  const state = isSaved
    ? { icon: 'check', label: 'Saved. Open the record', onPress: open }
    : { icon: 'note-add', label: 'Save to records', onPress: save };
  return <Button variant="link" busy={busy} className={className} {...state} />;
}
