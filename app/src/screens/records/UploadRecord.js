import { useRef } from 'react';
import { MAX_PAGES, MAX_TITLE_LENGTH } from '../../../../rules/schemas/records.js';
import { Screen, Text } from '../../components/common';
import { FileSources } from '../../components/files/FileSources';
import { ChildCard } from '../../components/records/ChildCard';
import { ChosenPages } from '../../components/records/ChosenPages';
import { TitleAndDate } from '../../components/records/RecordFields';
import { SaveFooter } from '../../components/records/SaveFooter';
import { useRecordForm } from '../../hooks/records/useRecordForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../utils/i18n';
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
      toast(t('Document uploaded'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { files, busy } = form;
  const hasFiles = files.length > 0;
  const allowLeaving = useLeaveGuard(hasFiles || form.formState.isDirty);

  // The first file's name is the default title, unless a title was already typed.
  function choose(picked) {
    form.setFiles(picked);
    if (form.getValues('title') !== suggested.current) return;
    suggested.current = titleFrom(picked[0]?.name);
    form.setValue('title', suggested.current);
  }

  return (
    <Screen
      title={t('Upload')}
      subtitle={t('A lab sheet, a letter or a photo')}
      footer={hasFiles && <SaveFooter form={form} icon="upload" label={t('Upload')} />}>
      <ChildCard childId={childId} />
      {hasFiles ? (
        <>
          <TitleAndDate
            form={form}
            placeholder={t('Blood test, March')}
            onSubmitEditing={form.submit}
          />
          <ChosenPages files={files} disabled={busy} onChange={choose} />
        </>
      ) : (
        <FileSources limit={MAX_PAGES} onPicked={(...picked) => choose(picked)} />
      )}
      <Text variant="quiet" className="px-1">
        {t(
          "Only your child's parents, guardians, and doctors can open it. Photos are saved without their location.",
        )}
      </Text>
    </Screen>
  );
}
