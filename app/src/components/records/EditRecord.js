import { useState } from 'react';
import { useRecordChangeForm } from '../../hooks/records/useRecords';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button } from '../common';
import { FormSheet } from '../inputs';
import { AmendSheet } from '../patients/AmendSheet';
import { TitleAndDate } from './RecordFields';

function EditSheet({ record, onClose }) {
  const form = useRecordChangeForm(record, () => {
    toast(t('The record is saved.'));
    onClose();
  });
  return (
    <FormSheet title={t('Edit record')} form={form} onClose={onClose}>
      <TitleAndDate form={form} />
    </FormSheet>
  );
}

export function EditRecord({ record, ...button }) {
  const [isOpen, setIsOpen] = useState(false);
  const RecordSheet = record.authorRole === 'doctor' ? AmendSheet : EditSheet;
  return (
    <>
      <Button {...button} icon="edit" label={t('Edit')} onPress={() => setIsOpen(true)} />
      {isOpen ? <RecordSheet record={record} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
