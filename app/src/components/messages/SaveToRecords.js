import { useSaveToRecords } from '../../hooks/messages/useSaveToRecords';
import { t } from '../../utils/i18n';
import { Button } from '../common';

export function SaveToRecords({ group, childId, className }) {
  const { save, busy, isSaved, open } = useSaveToRecords(group, childId);
  const state = isSaved
    ? { icon: 'check', label: t('Saved. Open the record'), onPress: open }
    : { icon: 'note-add', label: t('Save to records'), onPress: save };
  return <Button variant="link" busy={busy} className={className} {...state} />;
}
