import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useRemoveGuardian } from '../../hooks/guardians/useAccess';
import { toastDoneOrAsked } from '../../utils/approvalWords';
import { toast } from '../../utils/toast';
import { Button, confirm } from '../common';

const questionToLeave = child => ({
  title: `Give up your access to ${child.fullName}?`,
  message:
    'The visits, records and messages stay with the other guardians. To come back you need a new invitation.',
  confirmLabel: 'Give up access',
});

const questionToRemove = (child, guardian) => ({
  title: `Remove ${guardian.fullName}?`,
  message: `They lose ${child.fullName}'s visits, records and messages, and are told. Open invitations to this child end too.`,
  confirmLabel: 'Remove access',
});

// For one's own entry it is Leave.
export function RemoveGuardianButton({ child, guardian }) {
  const navigation = useNavigation();
  const isMe = guardian.id === useSession().user.id;
  const { run, busy } = useRemoveGuardian(reply => {
    if (!isMe) return toastDoneOrAsked(reply, `${guardian.fullName} no longer has access.`);
    navigation.popTo('Tabs', { screen: 'Home' });
    toast('You no longer have access to that child.');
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
      label={isMe ? 'Leave' : 'Remove'}
      aria-label={isMe ? 'Leave' : `Remove ${guardian.fullName}`}
      busy={busy}
      onPress={ask}
      className="ml-auto"
    />
  );
}
