import { ScrollView, View } from 'react-native';
import { RECORD_KINDS } from '../../../../rules/schemas/records.js';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { t } from '../../utils/i18n';
import { KIND_DISPLAY } from '../../utils/recordDisplay';
import { Chip } from '../common';

// No `value` means every kind. The chips run off the side of a phone, and wrap for a mouse.
export function KindFilter({ value, onChange }) {
  const isWide = useDeskWidth();
  const chips = (
    <View
      role="radiogroup"
      aria-label={t('Record type')}
      className={`flex-row gap-2 ${isWide ? 'flex-wrap' : 'px-5'}`}>
      <Chip label={t('All')} selected={!value} onPress={() => onChange()} />
      {RECORD_KINDS.map(kind => (
        <Chip
          key={kind}
          label={t(KIND_DISPLAY[kind].plural)}
          selected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </View>
  );
  if (isWide) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5 grow-0">
      {chips}
    </ScrollView>
  );
}
