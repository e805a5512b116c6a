import { useState } from 'react';
import { Notice, Screen } from '../../components/common';
import { CurrentAddressCard, NewAddressCard } from '../../components/settings/AddressCards';
import { AddressCodeStep } from '../../components/settings/AddressCodeStep';
import { usePractice } from '../../hooks/account/usePractice';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

export default function EmailAddress({ navigation }) {
  const sendsMail = usePractice().signInByCode !== false;
  const [request, setRequest] = useState(null);

  function finish() {
    navigation.goBack();
    toast(t('Your email is confirmed.'));
  }

  if (request) {
    return (
      <AddressCodeStep request={request} onConfirmed={finish} onBack={() => setRequest(null)} />
    );
  }
  return (
    <Screen title={t('Email address')}>
      <CurrentAddressCard canConfirm={sendsMail} onSent={setRequest} />
      {sendsMail ? (
        <NewAddressCard onSent={setRequest} />
      ) : (
        <Notice
          message={t(
            'This practice does not send email, so you cannot change yours here. Ask your clinic.',
          )}
        />
      )}
    </Screen>
  );
}
