import { View } from 'react-native';
import { useHoursForm, useRemoveHours } from '../../hooks/schedule/useSchedule';
import { Button, ChoiceField, confirm, FormSheet, TextField, TimeField } from '../common';

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0].map(value => ({
  value,
  name: DAY_NAMES[value],
  label: DAY_NAMES[value].slice(0, 3),
}));

export function HoursSheet({ doctorId, blocks, block, isNew, onClose }) {
  const isEdited = ({ weekday, start }) =>
    !isNew && weekday === block.weekday && start === block.start;
  const change = { block, others: blocks.filter(one => !isEdited(one)), onDone: onClose };
  const form = useHoursForm(doctorId, change);
  const removal = useRemoveHours(doctorId, change);
  const { control } = form;

  async function remove() {
    const agreed = await confirm({
      title: `Remove these ${DAY_NAMES[block.weekday]} hours?`,
      message: 'Visits that are already booked are kept, and listed for the front desk to move.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (agreed) removal.run();
  }

  return (
    <FormSheet
      title={isNew ? 'Add hours' : 'Change hours'}
      submitLabel="Save hours"
      {...{ form, onClose }}>
      <ChoiceField control={control} name="weekdays" label="Days" multiple options={WEEKDAYS} />
      <View className="flex-row flex-wrap gap-3">
        <TimeField
          control={control}
          name="start"
          label="Start"
          className="shrink grow basis-[9rem]"
        />
        <TimeField control={control} name="end" label="End" className="shrink grow basis-[9rem]" />
      </View>
      <TextField
        control={control}
        name="slotMinutes"
        label="Slot length in minutes"
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      {isNew ? null : (
        <Button
          pill
          variant="danger"
          label="Remove these hours"
          busy={removal.busy}
          onPress={remove}
        />
      )}
    </FormSheet>
  );
}
