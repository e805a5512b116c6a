import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../utils/i18n';
import { RowGroup, Segments } from '../common';

const OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceChoice() {
  const { choice, choose } = useAppearance();
  return (
    <RowGroup title={t('Appearance')}>
      <Segments label={t('Appearance')} options={OPTIONS} value={choice} onChange={choose} />
    </RowGroup>
  );
}
