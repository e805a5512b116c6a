import { useRef } from 'react';
import { MAX_TITLE_LENGTH } from '../../../../rules/schemas/records.js';
import { Screen, Text } from '../../components/common';
import { FileSources } from '../../components/files/FileSources';
import { ChildCard } from '../../components/records/ChildCard';
import { ChosenFile } from '../../components/records/ChosenFile';
import { TitleAndDate } from '../../components/records/RecordFields';
import { SaveFooter } from '../../components/records/SaveFooter';
import { useRecordForm } from '../../hooks/records/useRecordForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { toast } from '../../utils/toast';

const titleFrom = (name = '') =>
  [...name.replace(/\.\w+$/, '').replaceAll('_', ' ')].slice(0, MAX_TITLE_LENGTH).join('');

export default function UploadRecord({ route, navigation }) {
  const { childId } = route.params;
  const suggested = useRef('');
  const form = useRecordForm({
    childId,
    defaultValues: { kind: 'document', title: '' },
    onSuccess() {
      allowLeaving();
      toast('Document uploaded');
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { file, busy } = form;
  const allowLeaving = useLeaveGuard(Boolean(file) || form.formState.isDirty);

  // The file's name is the default title, unless a title was already typed.
  function choose(picked) {
    form.setFile(picked);
    if (form.getValues('title') !== suggested.current) return;
    suggested.current = titleFrom(picked.name);
    form.setValue('title', suggested.current);
  }

  return (
    <Screen
      title="Upload"
      subtitle="A lab sheet, a letter or a photo"
      footer={file && <SaveFooter form={form} icon="upload" label="Upload" />}>
      <ChildCard childId={childId} />
      {file ? (
        <>
          <TitleAndDate form={form} placeholder="Blood test, March" onSubmitEditing={form.submit} />
          <ChosenFile
            file={file}
            action="Change"
            disabled={busy}
            onAction={() => form.setFile(null)}
          />
        </>
      ) : (
        <FileSources onPicked={choose} />
      )}
      <Text variant="quiet" className="px-1">
        Only your child's guardians and doctors can open it. Photos are stored without their
        location.
      </Text>
    </Screen>
  );
}
