import { View } from 'react-native';
import { msg } from '../../../../rules/text.js';
import { SOURCE_LANGUAGE } from '../../../../rules/translator.js';
import { useLanguageOptions } from '../../hooks/account/useLanguageChoice';
import { i18n, t } from '../../utils/i18n';
import { StatusPill } from '../common';

// A phone has no Intl.DisplayNames, so any other language goes by its own name.
const NAMES = { en: msg('English'), es: msg('Spanish') };

const isUnexpected = ({ language }) => language !== SOURCE_LANGUAGE || language !== i18n.language;

function LanguagePill({ guardian: { fullName: name, language: code }, isNamed }) {
  const options = useLanguageOptions({ enabled: !NAMES[code] });
  const language = NAMES[code] ?? options.find(({ value }) => value === code)?.label ?? code;
  const label = isNamed
    ? t('{{name}} prefers {{language}}', { name, language })
    : t('Language: {{language}}', { language });
  return <StatusPill tone="note" icon="translate" label={label} />;
}

// For staff: a pill for each guardian's language. It draws nothing when everyone uses English.
export function GuardianLanguages({ guardians }) {
  const known = guardians.filter(({ language }) => language);
  if (!known.some(isUnexpected)) return null;
  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      {known.map(guardian => (
        <LanguagePill key={guardian.id} guardian={guardian} isNamed={guardians.length > 1} />
      ))}
    </View>
  );
}
