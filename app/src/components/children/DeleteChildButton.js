import { useNavigation } from '@react-navigation/native';
import { useDeleteChild } from '../../hooks/children/useChildForm';
import { useAccess } from '../../hooks/guardians/useAccess';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { confirm, IconButton } from '../common';

// `guardians` is undefined until it has loaded.
function whoElseLoses(child, guardians) {
  if (!guardians)
    return t('Any other parent or guardian will lose access to {{child}} too.', { child });
  const names = guardians.filter(({ isMain }) => !isMain).map(({ fullName }) => fullName);
  return (
    names.length > 0 && t('{{names, list}} will lose access to {{child}} too.', { names, child })
  );
}

export function DeleteChildButton({ child, onDeleted }) {
  const guardians = useAccess(child.id).data?.items;
  const navigation = useNavigation();
  const seeAppointments = {
    label: t('See visits'),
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
      title: t('Delete {{child}}?', { child: child.fullName }),
      message: [
        whoElseLoses(child.fullName, guardians),
        t(
          'The profile, records, and messages will be removed from the app. This cannot be undone. The clinic keeps the medical history as its policy requires.',
        ),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('Delete profile'),
      cancelLabel: t('Keep it'),
      danger: true,
    });
    if (isSure) run();
  }

  return (
    <IconButton
      variant="danger"
      icon="delete"
      label={t('Delete child')}
      disabled={busy}
      onPress={ask}
    />
  );
}
