import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatDay } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, Card, EmptyState, QueryState, Text } from '../common';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { GuardianContacts } from '../guardians/GuardianContacts';
import { HeldList } from '../lists/HeldList';
import { RemoveFollowUp } from './RemoveFollowUp';

function OverdueCard({ followUp }) {
  const navigation = useNavigation();
  const { id, child, guardian, doctorId, doctorName, dueOn } = followUp;
  const due = t('Due back: {{day}}', { day: formatDay(dueOn, useToday()) });
  const book = () =>
    navigation.navigate('BookAppointment', {
      guardianId: guardian.id,
      childId: child.id,
      doctorId,
      followUpId: id,
    });
  return (
    <Card className="flex-row flex-wrap items-center">
      <View className="shrink grow basis-56">
        <Text variant="strong">{child.fullName}</Text>
        <Text variant="quiet">{t('Born {{date}}', { date: formatDate(child.dateOfBirth) })}</Text>
        <Text variant="quiet">{[due, doctorName].filter(Boolean).join(' · ')}</Text>
      </View>
      <View className="shrink grow basis-56">
        <GuardianContacts of={followUp} />
      </View>
      <Button
        pill
        label={t('Book', { context: 'verb' })}
        aria-label={t('Book for {{child}}', { child: child.fullName })}
        onPress={book}
      />
      <RemoveFollowUp {...{ followUp, child }} />
    </Card>
  );
}

// `query` is a useOverdueFollowUps.
export function OverdueFollowUps({ query }) {
  const message = t('No child is overdue for a follow-up.');
  return (
    <QueryState query={query} empty={<EmptyState icon="event-repeat" message={message} />}>
      {followUps => (
        <>
          <HeldList items={followUps}>{followUp => <OverdueCard followUp={followUp} />}</HeldList>
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryState>
  );
}
