import { t } from '../../utils/i18n';
import { DateField, TextField } from '../inputs';

// The two facts that go with an invitation, or with a first sign-in by code.
export function ChildAnswerFields({ control }) {
  return (
    <>
      <TextField
        control={control}
        name="childName"
        label={t("Child's first name")}
        hint={t('If you have more than one child, enter any of them.')}
        kind="name"
        autoComplete="off"
      />
      <DateField control={control} name="childDateOfBirth" label={t("Child's date of birth")} />
    </>
  );
}
