import { useAppearance } from '../../context/AppearanceContext';
import { RowGroup, Segments } from '../common';

const OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceChoice() {
  const { choice, choose } = useAppearance();
  return (
    <RowGroup title="Appearance">
      <Segments label="Appearance" options={OPTIONS} value={choice} onChange={choose} />
    </RowGroup>
  );
}
