import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { GuardianLanguages } from '../children/GuardianLanguages';
import { Avatar, Button, Card, IconButton, MediaRow, PhoneLink, StatusPill, Text } from '../common';

// `onOpen(name)` opens one of the family's sheets.
export function FamilyContact({ family, takesFocus, onOpen, onClose }) {
  const { fullName, phone, secondPhone, email, emailProven, keptByDesk } = family;
  // Moves keyboard focus to this card, so that Tab skips the remaining search results.
  const card = useRef(null);
  useEffect(() => {
    if (takesFocus) card.current?.focus?.();
  }, [takesFocus]);
  const link = (label, sheet) => (
    <Button variant="link" label={label} onPress={() => onOpen(sheet)} />
  );
  return (
    <Card ref={card} tabIndex={-1} className="gap-1">
      <View className="flex-row items-center gap-3">
        <MediaRow picture={<Avatar name={fullName} />} className="flex-1">
          <Text variant="heading">{fullName}</Text>
        </MediaRow>
        {keptByDesk ? (
          <IconButton
            icon="edit"
            color="link"
            label={t('Correct contact details')}
            onPress={() => onOpen('contact')}
          />
        ) : null}
        <IconButton icon="close" color="quiet" label={t('Close this family')} onPress={onClose} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <PhoneLink phone={phone} className="self-center" />
        <PhoneLink phone={secondPhone} className="self-center" />
        {family.otherPhones.map(other => (
          <PhoneLink key={other} phone={other} className="self-center" />
        ))}
        <View className="min-h-11 max-w-full flex-row flex-wrap content-center items-center gap-x-2">
          <Text variant="quiet" className="shrink">
            {email ?? t('No email')}
          </Text>
          {email ? (
            <StatusPill
              className="self-center"
              {...(emailProven
                ? { label: t('Confirmed'), tone: 'good' }
                : { label: t('Not confirmed'), tone: 'caution' })}
            />
          ) : null}
        </View>
        <GuardianLanguages guardians={[family]} />
      </View>
      {family.homeAddress ? (
        <Text selectable variant="quiet">
          {family.homeAddress}
        </Text>
      ) : null}
      <View className="-mx-2 -mb-2 flex-row flex-wrap gap-x-2">
        {keptByDesk ? link(email ? t('Correct email') : t('Add email'), 'address') : null}
        {family.children.length > 0
          ? link(keptByDesk ? t('Invite to the app') : t('Locked out?'), 'invite')
          : null}
        {link(t('Merge with a duplicate'), 'merge')}
        {link(t('Restore a child'), 'restore')}
      </View>
    </Card>
  );
}
