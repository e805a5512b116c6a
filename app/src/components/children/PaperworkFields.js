import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CARD_SIDES } from '../../../../rules/limits.js';
import { paperworkValues } from '../../hooks/children/usePaperworkForm';
import { t } from '../../utils/i18n';
import { Chip } from '../common';
import { FilesField } from '../files/FilesField';
import { TextField } from '../inputs';
import { Field } from '../inputs/Field';

// While `field` is empty, offers each different value that a sibling has for it.
function SameAsSibling({ field, siblings, labelFor }) {
  const offers = new Map();
  for (const sibling of siblings) {
    const value = paperworkValues(sibling.paperwork)[field.name];
    if (value.length > 0) offers.set(JSON.stringify(value), { value, sibling });
  }
  if (field.value.length > 0 || offers.size === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...offers.values()].map(({ value, sibling }) => (
        <Chip
          key={sibling.id}
          icon="content-copy"
          label={labelFor(sibling.fullName)}
          onPress={() => field.onChange(value)}
        />
      ))}
    </View>
  );
}

export function PaperworkFields({ control, siblings }) {
  const { field: pharmacy } = useController({ control, name: 'pharmacy' });
  const { field: card } = useController({ control, name: 'insuranceCard' });
  return (
    <View className="gap-3">
      <TextField
        control={control}
        name="pharmacy"
        label={t('Pharmacy (optional)')}
        hint={t('Its name and street.')}
        kind="name"
        autoComplete="off"
      />
      <SameAsSibling
        field={pharmacy}
        siblings={siblings}
        labelFor={child => t('Same pharmacy as {{child}}', { child })}
      />
      <Field label={t('Insurance card (optional)')}>
        <FilesField
          files={card.value}
          onChange={card.onChange}
          max={CARD_SIDES}
          title={t('Insurance card')}
          addLabel={card.value.length === 0 ? t('Add the front') : t('Add the other side')}
        />
      </Field>
      <SameAsSibling
        field={card}
        siblings={siblings}
        labelFor={child => t('Same card as {{child}}', { child })}
      />
    </View>
  );
}
