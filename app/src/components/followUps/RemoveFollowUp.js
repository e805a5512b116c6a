import { useRemoveFollowUp } from '../../hooks/followUps/useFollowUps';
import { formatDay } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, confirm } from '../common';

export function RemoveFollowUp({ followUp, child }) {
  const { run, busy } = useRemoveFollowUp();
  const values = { child: child.fullName, day: formatDay(followUp.dueOn) };

  async function remove() {
    const agreed = await confirm({
      title: t('Remove this follow-up?'),
      message: t('{{child}} will no longer be asked to come back around {{day}}.', values),
      confirmLabel: t('Yes, remove it'),
      cancelLabel: t('Keep it'),
      danger: true,
    });
    if (agreed) run(followUp.id);
  }

  return (
    <Button
      variant="link"
      label={t('Remove')}
      aria-label={t('Remove the follow-up for {{child}} on {{day}}', values)}
      busy={busy}
      onPress={remove}
    />
  );
}
