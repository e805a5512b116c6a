import { View } from 'react-native';
import { Chip } from '../common/Chip';
import { bindToForm, Field } from './Field';

// options: [{ value, label, icon? }]. With `multiple` the value is an array.
export const ChoiceField = bindToForm(function ChoiceField(props) {
  const { options, multiple, value, onChange, ...field } = props;
  const chosen = multiple ? (value ?? []) : [value];

  function choose(option) {
    if (!multiple) return onChange(option);
    onChange(chosen.includes(option) ? chosen.filter(one => one !== option) : [...chosen, option]);
  }

  return (
    <Field {...field}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={field.label}
        className="flex-row flex-wrap gap-2">
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={chosen.includes(option.value)}
            onPress={() => choose(option.value)}
          />
        ))}
      </View>
    </Field>
  );
});
