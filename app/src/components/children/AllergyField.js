import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { withoutAllergiesInWords, withTypedAllergies } from '../../../../rules/allergies.js';
import { allergiesProblem } from '../../../../rules/schemas/children.js';
import { Button, Chip, Icon, Text, TextField, Touchable } from '../common';

function AllergyChip({ allergy, onRemove }) {
  return (
    <Touchable
      aria-label={`Remove ${allergy}`}
      onPress={onRemove}
      className="max-w-full flex-row items-center gap-1.5 rounded-3xl bg-bad-tint py-1.5 pl-4 pr-3">
      <Text variant="label" className="shrink text-bad">
        {allergy}
      </Text>
      <Icon name="close" size={18} color="bad" />
    </Touchable>
  );
}

export function AllergyField({ control }) {
  const { field: list } = useController({ control, name: 'allergies' });
  const { field: typed } = useController({ control, name: 'typedAllergy' });
  const { field: noneKnown } = useController({ control, name: 'noKnownAllergies' });
  const all = withTypedAllergies(list.value, typed.value);
  const problem = allergiesProblem(all);

  function add() {
    if (problem || all.length === 0) return;
    list.onChange(all);
    typed.onChange('');
    noneKnown.onChange(false);
  }

  const status = withoutAllergiesInWords({ noKnownAllergies: noneKnown.value });
  return (
    <View className="gap-2">
      <TextField
        ref={typed.ref}
        label="Allergies"
        hint={all.length === 0 ? `${status}. Type a medicine, food or anything else.` : undefined}
        value={typed.value}
        onChange={typed.onChange}
        error={problem}
        autoComplete="off"
        enterKeyHint="done"
        blurOnSubmit={false}
        onSubmitEditing={add}
      />
      <View className="flex-row flex-wrap gap-2">
        {list.value.map((allergy, index) => (
          <AllergyChip
            key={index}
            allergy={allergy}
            onRemove={() => list.onChange(list.value.filter((_, other) => other !== index))}
          />
        ))}
        {typed.value.trim() ? (
          <Button pill variant="secondary" icon="add" label="Add allergy" onPress={add} />
        ) : null}
        {all.length === 0 ? (
          <Chip
            role="checkbox"
            label="None known"
            icon={noneKnown.value ? 'check-box' : 'check-box-outline-blank'}
            selected={noneKnown.value}
            onPress={() => noneKnown.onChange(!noneKnown.value)}
          />
        ) : null}
      </View>
    </View>
  );
}
