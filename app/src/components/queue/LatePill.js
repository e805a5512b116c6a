import { t } from '../../utils/i18n';
import { StatusPill } from '../common';

export function LatePill({ minutes }) {
  if (!minutes) return null;
  return (
    <StatusPill
      label={t('{{minutes}} min behind', { minutes })}
      tone="caution"
      icon="hourglass-top"
    />
  );
}
