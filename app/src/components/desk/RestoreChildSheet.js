import { useState } from 'react';
import { useRestorableSearch, useRestoreChild } from '../../hooks/desk/useRegister';
import { t } from '../../utils/i18n';
import { ChildNameField } from '../children/ChildNameField';
import { Button, Notice, Text } from '../common';
import { DateField, FormSheet } from '../inputs';

// A child whose family deleted its account is in no list, so the desk asks by name and birth date.
export function RestoreChildSheet({ family, onClose }) {
  const [found, setFound] = useState(null);
  const form = useRestorableSearch(setFound);
  const restore = useRestoreChild(onClose);
  return (
    <FormSheet
      title={t('Restore a child')}
      submitLabel={t('Find the child')}
      {...{ form, onClose }}>
      <Text>{t('This is for a family that deleted its account and has come back.')}</Text>
      <ChildNameField control={form.control} autoFocus onSubmitEditing={form.submit} />
      <DateField control={form.control} name="dateOfBirth" label={t('Date of birth')} />
      {found?.length === 0 ? (
        <Notice
          role="status"
          message={t('No deleted account had this child. Check the name and birth date.')}
        />
      ) : null}
      {found?.map(({ id, fullName, guardianName }) => (
        <Notice
          key={id}
          role="status"
          message={t('{{child}} was in the account of {{guardian}}.', {
            child: fullName,
            guardian: guardianName,
          })}>
          <Button
            pill
            label={t('Ask an admin to restore')}
            busy={restore.busy}
            onPress={() => restore.run({ childId: id, intoGuardianId: family.id })}
            className="self-start"
          />
        </Notice>
      ))}
    </FormSheet>
  );
}
