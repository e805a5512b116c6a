import { useCallback, useEffect } from 'react';
import { Button, Card, confirm, ErrorNotice, Screen, Text } from '../../components/common';
import { ChildAnswerFields } from '../../components/guardians/ChildAnswerFields';
import { InvitationCodeField } from '../../components/guardians/InvitationCodeField';
import { useAcceptForm } from '../../hooks/guardians/useAcceptForm';
import { useEndInvitation } from '../../hooks/guardians/useAccess';
import {
  forgetLinkedCode,
  useIsLinkAccepted,
  useLinkedCode,
} from '../../hooks/guardians/useInvitations';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

const confirmDecline = () =>
  confirm({
    title: t('Decline this invitation?'),
    message: t('It will stop working.'),
    confirmLabel: t('Decline'),
    danger: true,
  });

function AcceptForm({ code, invitationId, goHome }) {
  const { control, submit, busy, error } = useAcceptForm({ code, invitationId }, children => {
    goHome();
    toast(
      t('You now have access to {{names, list}}.', {
        names: children.map(child => child.fullName),
      }),
    );
  });
  const decline = useEndInvitation(goHome);

  async function putAway() {
    if (invitationId) return (await confirmDecline()) && decline.run(invitationId);
    goHome();
    forgetLinkedCode();
  }

  const footer = (
    <>
      <ErrorNotice error={error} tone={error?.code === 'needs_approval' ? 'note' : 'bad'} />
      <Button label={t('Accept')} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('Accept an invitation')} footer={footer}>
      <Card className="gap-4">
        <Text>
          {t('To make sure this reached the right person, we ask two things about the child.')}
        </Text>
        {invitationId ? null : <InvitationCodeField control={control} />}
        <ChildAnswerFields control={control} />
      </Card>
      {invitationId || code ? (
        <Button
          variant="link"
          label={t('This is not for me')}
          busy={decline.busy}
          onPress={putAway}
        />
      ) : null}
    </Screen>
  );
}

export default function AcceptInvitation({ route, navigation }) {
  const code = useLinkedCode();
  const goHome = useCallback(() => navigation.popTo('Tabs', { screen: 'Home' }), [navigation]);
  // Only a screen that was opened by a link has a path.
  const isDone = useIsLinkAccepted() && Boolean(route.path);
  useEffect(() => void (isDone && goHome()), [isDone, goHome]);
  if (isDone) return null;
  return <AcceptForm key={code} invitationId={route.params.invitationId} {...{ code, goHome }} />;
}
