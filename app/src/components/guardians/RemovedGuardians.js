import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Notice } from '../common';

// For the desk. Someone who was removed may come back under another name or email.
export function RemovedGuardians({ removed }) {
  if (!removed?.length) return null;
  const lines = removed.map(({ fullName, removedOn }) =>
    t('{{name}} was removed as a guardian on {{day}}.', {
      name: fullName,
      day: formatDate(removedOn),
    }),
  );
  return (
    <Notice
      tone="caution"
      title={lines.join('\n')}
      message={t('Check who is asking before you let anyone in.')}
    />
  );
}
