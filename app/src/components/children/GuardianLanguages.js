import { msg } from '../../../../rules/text.js';
import { SOURCE_LANGUAGE } from '../../../../rules/translator.js';
import { i18n, t } from '../../utils/i18n';
import { StatusPill } from '../common';

// A phone has no Intl.DisplayNames, so any other language is shown by its code.
const NAMES = { en: msg('English'), es: msg('Spanish') };

const isUnexpected = ({ language }) => language !== SOURCE_LANGUAGE || language !== i18n.language;

// For staff: a pill for each guardian's language. It draws nothing when everyone uses English.
export function GuardianLanguages({ guardians }) {
  const known = guardians.filter(({ language }) => language);
  if (!known.some(isUnexpected)) return null;
  return known.map(({ id, fullName: name, language: code }) => {
    const language = NAMES[code] ?? code.toUpperCase();
    const label =
      guardians.length > 1
        ? t('{{name}} prefers {{language}}', { name, language })
        : t('Language: {{language}}', { language });
    return <StatusPill key={id} tone="note" icon="translate" label={label} />;
  });
}
