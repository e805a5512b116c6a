import { useAmendmentForm } from '../../hooks/records/useAmendment';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Text } from '../common';
import { FormSheet } from '../inputs';
import { KeepFromFamily } from '../records/RecordFields';
import { NoteContentFields } from './NoteFields';

export function AmendSheet({ record, onClose }) {
  const form = useAmendmentForm(record, () => {
    toast(t('The record is saved.'));
    onClose();
  });
  return (
    <FormSheet title={t('Edit record')} form={form} onClose={onClose}>
      <Text variant="quiet">
        {t('The entry will show as amended. Its earlier version is kept.')}
      </Text>
      <NoteContentFields form={form} />
      <KeepFromFamily control={form.control} className="px-0" />
    </FormSheet>
  );
}
