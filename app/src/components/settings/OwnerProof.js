import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useAddressCodeRequest } from '../../hooks/account/useAccountForms';
import { usePractice } from '../../hooks/account/usePractice';
import { t } from '../../utils/i18n';
import { CodeField } from '../auth/CodeField';
import { Button, Text } from '../common';
import { CurrentPasswordField } from './CurrentPasswordField';

// The password or a mailed code. The server waives both just after a sign-in.
export function OwnerProof({ form: { control, formState, submit } }) {
  const { email, hasPassword } = useSession().user;
  const canMail = usePractice().signInByCode && email;
  const [isSent, setSent] = useState(false);
  const request = useAddressCodeRequest(() => setSent(true));
  return (
    <>
      {canMail && hasPassword === false && !isSent ? (
        <Text>
          {t('Unless you just signed in, you will need a code sent to {{email}}.', { email })}
        </Text>
      ) : null}
      {isSent ? (
        <Text>{t('We sent a code to {{email}}.', { email })}</Text>
      ) : (
        <CurrentPasswordField control={control} onSubmitEditing={submit} />
      )}
      {isSent || formState.errors.code ? (
        <CodeField control={control} name="code" onSubmitEditing={submit} />
      ) : null}
      {canMail ? (
        <Button
          variant="link"
          label={isSent ? t('Send a new code') : t('Email me a code')}
          busy={request.busy}
          onPress={() => request.run({ email })}
          className="-ml-2 self-start"
        />
      ) : null}
    </>
  );
}
