import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

export function ContactFields({ control, setFocus }) {
  return (
    <>
      <TextField
        control={control}
        name="fullName"
        label={t('Your name')}
        kind="name"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('Phone (optional)')}
        hint={t('This lets the clinic reach you about a visit.')}
        kind="phone"
      />
    </>
  );
}
