import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useRemoveGuardian } from '../../hooks/guardians/useAccess';
import { toastDoneOrAsked } from '../../utils/approvalWords';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, confirm } from '../common';

const questionToLeave = child => ({
  title: t('Give up your access to {{child}}?', { child: child.fullName }),
  message: t(
    'The visits, records, and messages stay with the other parents or guardians. To come back, you need a new invitation.',
  ),
  confirmLabel: t('Give up access'),
});

const questionToRemove = (child, guardian) => ({
  title: t('Remove {{guardian}}?', { guardian: guardian.fullName }),
  message: t(
    "They will lose access to {{child}}'s visits, records, and messages, and we will tell them. Open invitations for this child end too.",
    { child: child.fullName },
  ),
  confirmLabel: t('Remove access'),
});

// For one's own entry it is Leave.
export function RemoveGuardianButton({ child, guardian }) {
  const navigation = useNavigation();
  const isMe = guardian.id === useSession().user.id;
  const { run, busy } = useRemoveGuardian(reply => {
    if (!isMe)
      return toastDoneOrAsked(
        reply,
        t('{{guardian}} no longer has access.', { guardian: guardian.fullName }),
      );
    navigation.popTo('Tabs', { screen: 'Home' });
    toast(t('You no longer have access to that child.'));
  });

  async function ask() {
    const question = isMe ? questionToLeave(child) : questionToRemove(child, guardian);
    if (await confirm({ ...question, danger: true })) {
      run({ childId: child.id, guardianId: guardian.id });
    }
  }

  return (
    <Button
      pill
      variant="danger"
      label={isMe ? t('Leave') : t('Remove')}
      aria-label={isMe ? t('Leave') : t('Remove {{guardian}}', { guardian: guardian.fullName })}
      busy={busy}
      onPress={ask}
      className="ml-auto"
    />
  );
}
