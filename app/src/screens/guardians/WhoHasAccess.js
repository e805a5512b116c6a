import { useState } from 'react';
import { msg } from '../../../../rules/text.js';
import { Button, Notice, QueryState, Screen, Text } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { GuardianCard } from '../../components/guardians/GuardianCard';
import { InviteSheet } from '../../components/guardians/InviteSheet';
import { OpenInvitations } from '../../components/guardians/OpenInvitations';
import { RemovedGuardians } from '../../components/guardians/RemovedGuardians';
import { RemoveGuardianButton } from '../../components/guardians/RemoveGuardianButton';
import { useSession } from '../../context/SessionContext';
import { useChild, useChildren } from '../../hooks/children/useChildren';
import { useAccess } from '../../hooks/guardians/useAccess';
import { t } from '../../utils/i18n';

const FOOTNOTES = {
  guardian: msg(
    "Parents and guardians see each other's names, but never each other's phone or email. The main one invites and removes the others.",
  ),
  staff: msg(
    'Once a child has a guardian on the app or an entry by a doctor, an admin approves what you change here.',
  ),
};

function InviteGuardian({ child, onClose }) {
  const { user } = useSession();
  const family = useChildren(user.role === 'staff' ? child.guardianId : undefined).data ?? [];
  const { hasRemovals, removed } = useAccess(child.id).data ?? {};
  return (
    <InviteSheet
      title={t('Invite a parent or guardian')}
      intro={t(
        'They get their own sign-in, see all visits, records and messages, and can book and write.',
      )}
      emailHint={
        hasRemovals || removed?.length
          ? t('To bring back someone who was removed, enter the email that they sign in with.')
          : null
      }
      offer={{ childIds: [child.id] }}
      choices={family.filter(({ guardianId }) => guardianId === child.guardianId)}
      onClose={onClose}
    />
  );
}

export default function WhoHasAccess({ route }) {
  const { childId } = route.params;
  const { user } = useSession();
  const child = usableData(useChild(childId));
  const access = useAccess(childId);
  const [isInviting, setInviting] = useState(false);
  const manages = Boolean(child) && (user.role === 'staff' || child.guardianId === user.id);

  function canRemove(guardian, all) {
    if (guardian.id === user.id) return all.length > 1;
    return manages && !guardian.removalAsked;
  }

  const inviteButton = (
    <Button
      icon="person-add"
      label={t('Invite a parent or guardian')}
      onPress={() => setInviting(true)}
    />
  );
  return (
    <Screen title={t('Who has access')} subtitle={child?.fullName} footer={manages && inviteButton}>
      <QueryState query={access}>
        {({ items, invitations, removed }) => (
          <>
            <RemovedGuardians removed={removed} />
            {items.length === 0 ? (
              <Notice message={t('Nobody yet. The family has to accept an invitation first.')} />
            ) : null}
            {items.map(guardian => (
              <GuardianCard
                key={guardian.id}
                guardian={guardian}
                isMe={guardian.id === user.id}
                action={
                  child && canRemove(guardian, items) ? (
                    <RemoveGuardianButton {...{ child, guardian }} />
                  ) : null
                }
              />
            ))}
            <OpenInvitations invitations={invitations} canWithdraw={manages} />
            {FOOTNOTES[user.role] ? (
              <Text variant="quiet" className="px-1">
                {t(FOOTNOTES[user.role])}
              </Text>
            ) : null}
          </>
        )}
      </QueryState>
      {isInviting && child ? (
        <InviteGuardian child={child} onClose={() => setInviting(false)} />
      ) : null}
    </Screen>
  );
}
