import { t } from '../../utils/i18n';
import { StatusPill } from '../common';

export function InterpreterPill({ language, className }) {
  if (!language) return null;
  const label = t('Interpreter: {{language}}', { language });
  return <StatusPill tone="note" icon="translate" label={label} className={className} />;
}
