import { useAuthenticatorRule } from '../../hooks/admin/usePracticeSettings';
import { useClearAuthenticator } from '../../hooks/admin/useStaff';
import { t } from '../../utils/i18n';
import { Button, confirm, Notice } from '../common';
import { ToggleRow } from '../inputs';

const askToRequire = () =>
  confirm({
    title: t('Require an authenticator app?'),
    message: t(
      'Staff who have none must add one now, or as soon as their call ends. That goes for you too.',
    ),
    confirmLabel: t('Require it'),
  });

export function RequireAuthenticatorRow() {
  const { isRequired, setRequired } = useAuthenticatorRule();
  if (isRequired === undefined) return null;
  return (
    <ToggleRow
      icon="phonelink-lock"
      title={t('Require an authenticator app')}
      value={isRequired}
      onChange={async isOn => (!isOn || (await askToRequire())) && setRequired(isOn)}
      className="rounded-2xl bg-card"
    />
  );
}

const askToClear = name =>
  confirm({
    title: t("Remove {{name}}'s authenticator app?", { name }),
    message: t('Do this if their phone is lost. They are signed out and get an email.'),
    confirmLabel: t('Remove it'),
    danger: true,
  });

export function ClearAuthenticatorButton({ person }) {
  const { run, busy, result } = useClearAuthenticator();
  if (result !== undefined)
    return <Notice tone="good" message={t('Their authenticator app is removed.')} />;
  return (
    <Button
      variant="secondary"
      label={t('Remove their authenticator app')}
      busy={busy}
      onPress={async () => (await askToClear(person.fullName)) && run(person.id)}
    />
  );
}
