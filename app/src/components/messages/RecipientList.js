import { useNavigation } from '@react-navigation/native';
import { threadKey } from '../../../../rules/messages.js';
import { useRecipients } from '../../hooks/messages/useInbox';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { lastDayOfLeave, leaveOf } from '../../utils/threadLabels';
import { Avatar, EmptyState, IconCircle, ListRow, QueryState, RowGroup } from '../common';

export function Recipient({ recipient, onPress }) {
  const { doctor, clinic, isPrimary } = recipient;
  const leave = leaveOf(recipient, now());
  const role = isPrimary ? t('Primary doctor') : doctor?.specialty;
  return doctor ? (
    <ListRow
      left={<Avatar name={doctor.fullName} />}
      title={doctor.fullName}
      subtitle={
        leave ? `${role} · ${t('Away through {{date}}', { date: lastDayOfLeave(leave) })}` : role
      }
      onPress={onPress}
    />
  ) : (
    <ListRow
      left={<IconCircle name="support-agent" tone="good" />}
      title={t('Front desk')}
      subtitle={clinic.name}
      onPress={onPress}
    />
  );
}

// Whom a family can write to, child by child, or only about the child `onlyChildId`.
export function RecipientList({ onlyChildId, onPick }) {
  const navigation = useNavigation();
  const addChild = { label: t('Add a child'), onPress: () => navigation.replace('ChildProfile') };
  const empty = (
    <EmptyState
      icon="child-care"
      message={t('Each conversation is about one child.')}
      action={addChild}
    />
  );

  function groups(recipients) {
    const children = new Map(recipients.map(({ child }) => [child.id, child]));
    const shown = children.has(onlyChildId) ? [children.get(onlyChildId)] : [...children.values()];
    return shown.map(child => {
      const own = recipients.filter(({ childId }) => childId === child.id);
      return (
        <RowGroup
          key={child.id}
          title={t('About {{child}}', { child: child.fullName })}
          footnote={
            own[0].doctor
              ? null
              : t('To write to a doctor, choose a primary doctor in the profile or book a visit.')
          }>
          {own.map(recipient => (
            <Recipient
              key={threadKey(recipient)}
              recipient={recipient}
              onPress={() => onPick(recipient)}
            />
          ))}
        </RowGroup>
      );
    });
  }

  return (
    <QueryState query={useRecipients()} empty={empty}>
      {groups}
    </QueryState>
  );
}
