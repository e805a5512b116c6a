import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatVitalBothWays, readVital, VITALS } from '../../../../rules/vitals.js';
import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

// Each field says back what it understood, so that a wrong unit shows before it is saved.
export function VitalsFields({ control, readOnly }) {
  const typed = useWatch({ control, name: 'vitals' });
  return (
    <View className="flex-row flex-wrap gap-3">
      {Object.entries(VITALS).map(([name, { label, unit, example }]) => {
        const value = readVital(name, typed[name]);
        return (
          <TextField
            key={name}
            control={control}
            name={`vitals.${name}`}
            label={`${t(label)} (${unit})`}
            hint={value ? formatVitalBothWays(name, value) : t('Or as {{example}}', { example })}
            kind="measurement"
            readOnly={readOnly}
            className="grow basis-36"
          />
        );
      })}
    </View>
  );
}
