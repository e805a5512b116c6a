import { useState } from 'react';
import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

export const AuthenticatorField = ({ form, ...input }) => (
  <TextField
    control={form.control}
    name="authenticatorCode"
    label={t('Authenticator code')}
    inputMode="numeric"
    autoComplete="one-time-code"
    onSubmitEditing={form.submit}
    {...input}
  />
);

// For a sign-in form. It appears once the server has asked for the code, and then stays.
export function AuthenticatorQuestion({ form }) {
  const [isAsked, setAsked] = useState(false);
  if (!isAsked && form.error?.code === 'needs_authenticator') setAsked(true);
  return isAsked ? <AuthenticatorField form={form} autoFocus /> : null;
}
