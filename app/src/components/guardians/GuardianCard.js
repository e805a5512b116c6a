import { View } from 'react-native';
import { formatLocalDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Avatar, Card, MediaRow, PhoneLink, StatusPill, Text } from '../common';

function originOf({ id, addedBy, addedByName, addedByDesk, approvedByName, since }) {
  const date = formatLocalDate(since);
  const name = addedByName;
  if (addedBy === id) return t('Has had access since {{date}}.', { date });
  if (!addedByDesk) return t('Added by {{name}} on {{date}}.', { name, date });
  return approvedByName
    ? t('Added by {{name}} at the front desk on {{date}}, approved by {{admin}}.', {
        name,
        date,
        admin: approvedByName,
      })
    : t('Added by {{name}} at the front desk on {{date}}.', { name, date });
}

// The server sends contact details only to the doctor and the desk.
export function GuardianCard({ guardian, isMe, action }) {
  const { fullName, isMain, usesApp, removalAsked, phone, secondPhone, email } = guardian;
  return (
    <Card className="flex-row flex-wrap items-center">
      <MediaRow top picture={<Avatar name={fullName} />} className="shrink grow basis-56">
        <View className="gap-1">
          <Text variant="strong">{isMe ? t('{{name}} (you)', { name: fullName }) : fullName}</Text>
          {isMain || !usesApp || removalAsked ? (
            <View className="flex-row flex-wrap gap-1.5">
              {isMain ? <StatusPill label={t('Main parent or guardian')} /> : null}
              {usesApp ? null : <StatusPill label={t('Not on the app')} tone="quiet" />}
              {removalAsked ? (
                <StatusPill label={t('An admin must approve the removal')} tone="caution" />
              ) : null}
            </View>
          ) : null}
          <Text variant="quiet">{originOf(guardian)}</Text>
          {email ? <Text variant="quiet">{email}</Text> : null}
        </View>
        <PhoneLink phone={phone} />
        <PhoneLink phone={secondPhone} />
      </MediaRow>
      {action}
    </Card>
  );
}
