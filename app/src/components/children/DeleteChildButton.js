import { useNavigation } from '@react-navigation/native';
import { useDeleteChild } from '../../hooks/children/useChildForm';
import { toast } from '../../utils/toast';
import { confirm, IconButton } from '../common';

export function DeleteChildButton({ child, onDeleted }) {
  const navigation = useNavigation();
  const seeAppointments = {
    label: 'See visits',
    onPress: () => navigation.popTo('Tabs', { screen: 'Appointments' }),
  };
  const { run, busy } = useDeleteChild(child.id, {
    onSuccess: onDeleted,
    onError: ({ code, message }) =>
      toast(message, {
        tone: 'bad',
        action: code === 'has_appointments' ? seeAppointments : undefined,
      }),
  });

  async function ask() {
    const isSure = await confirm({
      title: `Delete ${child.fullName}?`,
      message:
        'The profile, records and messages leave the app, and this cannot be undone. The clinic keeps the medical history as its policy requires.',
      confirmLabel: 'Delete profile',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (isSure) run();
  }

  return (
    <IconButton variant="danger" icon="delete" label="Delete child" disabled={busy} onPress={ask} />
  );
}
