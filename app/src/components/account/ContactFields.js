import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

export const OwnNameField = props => (
  <TextField name="fullName" label={t('Your name')} kind="name" autoComplete="name" {...props} />
);

export const OwnPhoneField = props => (
  <TextField
    name="phone"
    label={t('Phone (optional)')}
    hint={t('This lets the clinic reach you about a visit.')}
    kind="phone"
    {...props}
  />
);

export function ContactFields({ control, setFocus }) {
  return (
    <>
      <OwnNameField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <OwnPhoneField control={control} />
    </>
  );
}
