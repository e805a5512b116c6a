import { useState } from 'react';
import { RECORD_KINDS } from '../../../../rules/schemas/records.js';
import { t } from '../../utils/i18n';
import { KIND_DISPLAY } from '../../utils/recordDisplay';
import { Button } from '../common';
import { ChoiceField, TextField } from '../inputs';
import { FilePicker } from '../files/FilePicker';
import { ChosenFile } from '../records/ChosenFile';
import { TitleAndDate } from '../records/RecordFields';
import { DiagnosisField } from './DiagnosisField';
import { VitalsFields } from './VitalsFields';

const kindOptions = () =>
  RECORD_KINDS.map(value => ({ value, label: t(KIND_DISPLAY[value].label) }));

function Attachment({ form: { file, setFile, busy } }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      {file ? (
        <ChosenFile
          file={file}
          action={t('Remove')}
          disabled={busy}
          onAction={() => setFile(null)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="attach-file"
          label={t('Attach a file')}
          disabled={busy}
          onPress={() => setPicking(true)}
        />
      )}
      <FilePicker visible={picking} onPicked={setFile} onClose={() => setPicking(false)} />
    </>
  );
}

// What an entry says, which its doctor can amend later.
export function NoteContentFields({ form, scrollRef }) {
  const text = { control: form.control, readOnly: form.busy };
  return (
    <>
      <TitleAndDate form={form} />
      <TextField {...text} name="body" label={t('Note')} multiline />
      <DiagnosisField form={form} scrollRef={scrollRef} />
      <VitalsFields {...text} />
    </>
  );
}

export function NoteFields({ form, scrollRef }) {
  return (
    <>
      <ChoiceField control={form.control} name="kind" label={t('Type')} options={kindOptions()} />
      <NoteContentFields form={form} scrollRef={scrollRef} />
      <Attachment form={form} />
    </>
  );
}
