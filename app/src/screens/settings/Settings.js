import { formatPhone } from '../../../../rules/phone.js';
import { AddressPrompt } from '../../components/account/AddressPrompt';
import { PrivacyLink } from '../../components/auth/PracticeLinks';
import { ListRow, RowGroup, Screen } from '../../components/common';
import { AppearanceChoice } from '../../components/settings/AppearanceChoice';
import { LanguageChoice } from '../../components/settings/LanguageChoice';
import { NotificationRows } from '../../components/settings/NotificationRows';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { UnlockRow } from '../../components/unlock/UnlockRow';
import { useSession } from '../../context/SessionContext';
import { t } from '../../utils/i18n';

export default function Settings({ navigation }) {
  const { user } = useSession();
  const phones = [user.phone, user.secondPhone].filter(Boolean).map(formatPhone);

  return (
    <Screen title={t('Settings')}>
      <ProfileCard />
      <AddressPrompt />
      <RowGroup title={t('Account')}>
        <ListRow
          icon="person"
          title={t('Contact details')}
          subtitle={phones.join('\n') || t('No phone number yet')}
          onPress={() => navigation.navigate('ContactDetails')}
        />
        <ListRow
          icon="mail"
          title={t('Email address')}
          onPress={() => navigation.navigate('EmailAddress')}
        />
        <ListRow
          icon="lock"
          title={t('Password')}
          subtitle={user.hasPassword === false ? t('Not set. You sign in with a code.') : null}
          onPress={() => navigation.navigate('Password')}
        />
        {user.role === 'guardian' ? null : (
          <ListRow
            icon="phonelink-lock"
            title={t('Authenticator app')}
            subtitle={user.hasAuthenticator ? null : t('Not set up')}
            onPress={() => navigation.navigate('Authenticator')}
          />
        )}
        <ListRow
          icon="devices"
          title={t('Signed-in devices')}
          onPress={() => navigation.navigate('Devices')}
        />
        {user.role === 'guardian' ? (
          <ListRow
            icon="group-add"
            title={t('Enter an invitation code')}
            onPress={() => navigation.navigate('AcceptInvitation')}
          />
        ) : null}
        {user.role === 'guardian' ? (
          <ListRow
            icon="privacy-tip"
            title={t('Your data')}
            subtitle={t('Who sees it, and a copy to keep')}
            onPress={() => navigation.navigate('YourData')}
          />
        ) : null}
      </RowGroup>
      <NotificationRows />
      <RowGroup title={t('Language')}>
        <LanguageChoice />
      </RowGroup>
      <AppearanceChoice />
      <UnlockRow />
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="delete"
          tone="bad"
          title={t('Delete account')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <PrivacyLink />
    </Screen>
  );
}
