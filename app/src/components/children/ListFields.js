import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { listProblem, TYPED_LISTS } from '../../../../rules/schemas/children.js';
import { tones } from '../../theme/tones';
import { t } from '../../utils/i18n';
import { Button, Chip, Icon, Text, Touchable } from '../common';
import { TextField } from '../inputs';
import { itemLabel } from './Allergies';

function ItemChip({ item, tone, onRemove }) {
  const { background, text, color } = tones[tone];
  return (
    <Touchable
      aria-label={t('Remove {{item}}', { item })}
      onPress={onRemove}
      className={`max-w-full flex-row items-center gap-1.5 rounded-3xl py-1.5 pl-4 pr-3 ${background}`}>
      <Text variant="label" className={`shrink ${text}`}>
        {item}
      </Text>
      <Icon name="close" size={18} color={color} />
    </Touchable>
  );
}

// A text box that adds to a list of chips. `emptyHint` and `whenEmpty` show while it has nothing.
function ListField({ control, name, label, addLabel, tone, emptyHint, whenEmpty, onAdd }) {
  const { typedIn, withTyped } = TYPED_LISTS[name];
  const { field: list, fieldState } = useController({ control, name });
  const { field: typed } = useController({ control, name: typedIn });
  const all = withTyped(list.value, typed.value);
  const problem = listProblem(name, all);

  function add() {
    if (problem || all.length === 0) return;
    list.onChange(all);
    typed.onChange('');
    onAdd?.();
  }

  return (
    <View className="gap-2">
      <TextField
        ref={typed.ref}
        label={label}
        hint={all.length === 0 ? emptyHint : undefined}
        value={typed.value}
        onChange={typed.onChange}
        error={t(problem) ?? fieldState.error?.message}
        autoComplete="off"
        enterKeyHint="done"
        blurOnSubmit={false}
        onSubmitEditing={add}
      />
      <View className="flex-row flex-wrap gap-2">
        {list.value.map((item, index) => (
          <ItemChip
            key={index}
            item={itemLabel(item)}
            tone={tone}
            onRemove={() => list.onChange(list.value.filter((_, other) => other !== index))}
          />
        ))}
        {typed.value.trim() ? (
          <Button pill variant="secondary" icon="add" label={addLabel} onPress={add} />
        ) : null}
        {all.length === 0 ? whenEmpty : null}
      </View>
    </View>
  );
}

export function AllergyField({ control }) {
  const { field: noneKnown } = useController({ control, name: 'noKnownAllergies' });
  return (
    <ListField
      control={control}
      name="allergies"
      label={t('Allergies')}
      addLabel={t('Add allergy')}
      tone="bad"
      emptyHint={
        noneKnown.value
          ? t('None known. Type a medication, food or anything else.')
          : t('Not recorded. Type a medication, food or anything else.')
      }
      onAdd={() => noneKnown.onChange(false)}
      whenEmpty={
        <Chip
          role="checkbox"
          label={t('None known')}
          icon={noneKnown.value ? 'check-box' : 'check-box-outline-blank'}
          selected={noneKnown.value}
          onPress={() => noneKnown.onChange(!noneKnown.value)}
        />
      }
    />
  );
}

export const MedicineField = ({ control }) => (
  <ListField
    control={control}
    name="medicines"
    label={t('Current medications (optional)')}
    addLabel={t('Add medication')}
    tone="caution"
    emptyHint={t('One at a time, with the dose if you know it.')}
  />
);
