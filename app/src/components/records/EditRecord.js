import { useState } from 'react';
import { useRecordChangeForm } from '../../hooks/records/useRecords';
import { toast } from '../../utils/toast';
import { Button } from '../common';
import { FormSheet } from '../inputs';
import { KeepFromFamily, TitleAndDate } from './RecordFields';

function EditSheet({ record, onClose }) {
  const form = useRecordChangeForm(record, () => {
    toast('The record is saved.');
    onClose();
  });
  return (
    <FormSheet title="Edit record" form={form} onClose={onClose}>
      <TitleAndDate form={form} />
      {record.authorRole === 'doctor' ? (
        <KeepFromFamily control={form.control} className="px-0" />
      ) : null}
    </FormSheet>
  );
}

export function EditRecord({ record, ...button }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...button} icon="edit" label="Edit" onPress={() => setIsOpen(true)} />
      {isOpen ? <EditSheet record={record} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
