import { useChooseLanguage, useLanguageOptions } from '../../hooks/account/useLanguageChoice';
import { useLanguage } from '../../hooks/useLanguage';
import { t } from '../../utils/i18n';
import { Segments } from '../common';

export function LanguageChoice() {
  const options = useLanguageOptions();
  const language = useLanguage();
  const choose = useChooseLanguage();
  if (options.length < 2) return null;
  return (
    <Segments label={t('Language')} options={options} value={language} onChange={choose.run} />
  );
}
