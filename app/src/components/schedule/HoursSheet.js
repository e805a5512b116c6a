import { useState } from 'react';
import { View } from 'react-native';
import { isSameHours } from '../../../../rules/schemas/hours-form.js';
import { useHoursForm, useRemoveHours } from '../../hooks/schedule/useSchedule';
import { formatWeekday } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, confirm } from '../common';
import { ChoiceField, FormSheet, TextField, TimeField } from '../inputs';

export const weekdayOptions = () =>
  [1, 2, 3, 4, 5, 6, 0].map(value => ({
    value,
    name: formatWeekday(value),
    label: formatWeekday(value, 'shortWeekday'),
  }));

const purposeOptions = () => [
  { value: 'any', label: t('Any visit') },
  { value: 'sick', label: t('Sick visits') },
  { value: 'checkup', label: t('Checkups') },
];

const isReserved = ({ purpose = 'any', opensHoursBefore }) =>
  purpose !== 'any' || Boolean(opensHoursBefore);

// A practice that reserves no hours sees only a link to these fields.
function ReservationFields({ control, blocks }) {
  const [isShown, setShown] = useState(blocks.some(isReserved));
  if (!isShown) {
    return (
      <Button
        variant="link"
        label={t('Keep these hours for sick visits or checkups')}
        className="self-start px-0"
        onPress={() => setShown(true)}
      />
    );
  }
  return (
    <>
      <ChoiceField
        control={control}
        name="purpose"
        label={t('These hours are for')}
        options={purposeOptions()}
      />
      <TextField
        control={control}
        name="opensHoursBefore"
        label={t('Open how many hours ahead? (optional)')}
        hint={t(
          'With 18, families can book a 9 AM slot from 3 PM the day before. The desk always can.',
        )}
        inputMode="numeric"
      />
    </>
  );
}

// Changing a block starts with every day that has the same hours chosen.
export function HoursSheet({ doctor, blocks, block, clinics, isNew, onClose }) {
  const twins = isNew ? [block] : blocks.filter(one => isSameHours(one, block));
  const weekdays = twins.map(({ weekday }) => weekday);
  const change = {
    blocks,
    block,
    weekdays,
    clinics,
    original: isNew ? null : block,
    onDone: onClose,
  };
  const form = useHoursForm(doctor, change);
  const removal = useRemoveHours(doctor.id, change);
  const { control } = form;

  async function remove() {
    const chosen = form.getValues('weekdays').filter(weekday => weekdays.includes(weekday));
    const days = weekdayOptions().filter(({ value }) =>
      (chosen.length > 0 ? chosen : [block.weekday]).includes(value),
    );
    const agreed = await confirm({
      title: t('Remove these hours on {{days, list}}?', { days: days.map(({ name }) => name) }),
      message: t('Visits that are already booked are kept, and listed for the front desk to move.'),
      confirmLabel: t('Remove'),
      danger: true,
    });
    if (agreed) removal.run(days.map(({ value }) => value));
  }

  return (
    <FormSheet
      title={isNew ? t('Add hours') : t('Change hours')}
      submitLabel={t('Save hours')}
      {...{ form, onClose }}>
      <ChoiceField
        control={control}
        name="weekdays"
        label={t('Days')}
        hint={isNew ? undefined : t('A day that is not chosen keeps its hours.')}
        multiple
        options={weekdayOptions()}
      />
      <View className="flex-row flex-wrap gap-3">
        <TimeField
          control={control}
          name="start"
          label={t('Start')}
          className="shrink grow basis-[9rem]"
        />
        <TimeField
          control={control}
          name="end"
          label={t('End')}
          className="shrink grow basis-[9rem]"
        />
      </View>
      <TextField
        control={control}
        name="slotMinutes"
        label={t('Slot length in minutes')}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      {clinics.length > 1 ? (
        <ChoiceField
          control={control}
          name="clinicId"
          label={t('Clinic')}
          options={clinics.map(({ id, name }) => ({ value: id, label: name }))}
        />
      ) : null}
      <ReservationFields {...{ control, blocks }} />
      {isNew ? null : (
        <Button
          pill
          variant="danger"
          label={t('Remove these hours')}
          busy={removal.busy}
          onPress={remove}
        />
      )}
    </FormSheet>
  );
}
