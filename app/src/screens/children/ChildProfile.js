import { ChildFields } from '../../components/children/ChildFields';
import { DeleteChildButton } from '../../components/children/DeleteChildButton';
import { PaperworkFields } from '../../components/children/PaperworkFields';
import { PhotoField } from '../../components/children/PhotoField';
import { Button, Card, ErrorNotice, QueryState, Screen, Text } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { useSession } from '../../context/SessionContext';
import { useChildForm } from '../../hooks/children/useChildForm';
import { useChild, useChildren } from '../../hooks/children/useChildren';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

function ProfileForm({ child, navigation }) {
  const { user } = useSession();
  const { control, submit, busy, error, formState } = useChildForm({
    child,
    onSuccess: ({ fullName }) =>
      leave(
        child
          ? t('{{child}} is saved.', { child: fullName })
          : t('{{child}} is added.', { child: fullName }),
      ),
  });
  const siblings = useChildren().data?.filter(({ id }) => id !== child?.id) ?? [];
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function leave(message, { isGone } = {}) {
    allowLeaving();
    // The child's page may lie under this form.
    if (isGone) navigation.popTo('Tabs');
    else navigation.goBack();
    toast(message);
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      {/* The invalid field may have scrolled out of sight. */}
      {Object.keys(formState.errors).length > 0 ? (
        <Text variant="quiet" className="text-center text-bad">
          {t('Not saved yet. Check the marked field above.')}
        </Text>
      ) : null}
      <Button label={t('Save')} busy={busy} onPress={submit} />
    </>
  );
  // Any other guardian leaves instead, under Who has access.
  const deleteButton = child?.guardianId === user.id && (
    <DeleteChildButton
      child={child}
      onDeleted={() =>
        leave(t('{{child}} is deleted.', { child: child.fullName }), { isGone: true })
      }
    />
  );
  return (
    <Screen title={child?.fullName ?? t('Add a child')} right={deleteButton} footer={footer}>
      <Card className="gap-4">
        <PhotoField control={control} />
        <ChildFields control={control} />
      </Card>
      <Card title={t('Pharmacy and insurance')}>
        <Text variant="quiet">
          {t('The clinic sees what you add here. Other parents or guardians do not.')}
        </Text>
        <PaperworkFields control={control} siblings={siblings} />
      </Card>
    </Screen>
  );
}

export default function ChildProfile({ route, navigation }) {
  const { childId } = route.params;
  const query = useChild(childId);
  const child = usableData(query);
  if (child || !childId) return <ProfileForm key={childId} child={child} navigation={navigation} />;
  return (
    <Screen title={t('Child profile')}>
      <QueryState query={query} />
    </Screen>
  );
}
