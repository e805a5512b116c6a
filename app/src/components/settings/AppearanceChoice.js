import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../utils/i18n';
import { RowGroup, Segments } from '../common';

const options = () => [
  { value: 'system', label: t('Automatic') },
  { value: 'light', label: t('Light') },
  { value: 'dark', label: t('Dark') },
];

export function AppearanceChoice() {
  const { choice, choose } = useAppearance();
  return (
    <RowGroup title={t('Appearance')}>
      <Segments label={t('Appearance')} options={options()} value={choice} onChange={choose} />
    </RowGroup>
  );
}
