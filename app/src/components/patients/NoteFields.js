import { useState } from 'react';
import { View } from 'react-native';
import { MAX_TITLE_LENGTH, RECORD_KINDS, VITALS } from '../../../../rules/schemas/records.js';
import { KIND_DISPLAY } from '../../utils/recordDisplay';
import { Button, ChoiceField, TextField } from '../common';
import { FilePicker } from '../files/FilePicker';
import { ChosenFile } from '../records/ChosenFile';
import { DiagnosisField } from './DiagnosisField';

const KINDS = RECORD_KINDS.map(value => ({ value, label: KIND_DISPLAY[value].label }));

function Attachment({ form: { file, setFile, busy } }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      {file ? (
        <ChosenFile file={file} action="Remove" disabled={busy} onAction={() => setFile(null)} />
      ) : (
        <Button
          variant="secondary"
          icon="attach-file"
          label="Attach a file"
          disabled={busy}
          onPress={() => setPicking(true)}
        />
      )}
      <FilePicker visible={picking} onPicked={setFile} onClose={() => setPicking(false)} />
    </>
  );
}

export function NoteFields({ form }) {
  const text = { control: form.control, readOnly: form.busy };
  return (
    <>
      <ChoiceField control={form.control} name="kind" label="Kind" options={KINDS} />
      <TextField {...text} name="title" label="Title" limit={MAX_TITLE_LENGTH} />
      <TextField {...text} name="body" label="Note" multiline />
      <DiagnosisField form={form} />
      <View className="flex-row flex-wrap gap-3">
        {Object.entries(VITALS).map(([name, { label, unit }]) => (
          <TextField
            {...text}
            key={name}
            name={`vitals.${name}`}
            label={`${label} (${unit})`}
            kind="decimal"
            className="grow basis-36"
          />
        ))}
      </View>
      <Attachment form={form} />
    </>
  );
}
