// What a doctor's blocked dates and a clinic's closures share.
import { View } from 'react-native';
import { formatClock, formatDay } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, Text } from '../common';
import { DateField, TextField } from '../inputs';

export function DateRangeFields({ form: { control }, today }) {
  return (
    <>
      <DateField control={control} name="date" label={t('Date')} min={today} />
      <DateField
        control={control}
        name="until"
        label={t('Last day (optional)')}
        hint={t('For several days in a row.')}
        min={today}
      />
    </>
  );
}

export function ReasonAndNote({ form }) {
  return (
    <>
      <TextField
        control={form.control}
        name="reason"
        label={t('Reason (optional)')}
        hint={t('Families do not see it.')}
        onSubmitEditing={form.submit}
      />
      <Text variant="quiet">
        {t('Visits that are already booked are kept, and listed to be moved.')}
      </Text>
    </>
  );
}

export const keyOfRange = ({ date, start }) => `${date} ${start}`;

// `removal` is the action that opens the range again, under `removeLabel`.
export function DateRange({ range, today, notes, removal, removeLabel }) {
  const [first, last] = [range.date, range.until].map(date => formatDay(date, today));
  const days = range.date === range.until ? first : t('{{first}} to {{last}}', { first, last });
  const title = range.start
    ? `${days}, ${formatClock(range.start)} – ${formatClock(range.end)}`
    : days;
  const details = [range.reason, notes].filter(Boolean).join(' · ');
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 border-t border-line pt-3">
      <View className="grow basis-32">
        <Text variant="strong">{title}</Text>
        {details ? <Text variant="quiet">{details}</Text> : null}
      </View>
      {removal ? (
        <Button
          variant="link"
          label={removeLabel}
          aria-label={`${removeLabel} ${title}`}
          busy={removal.busy && keyOfRange(removal.input) === keyOfRange(range)}
          onPress={() => removal.run(range)}
        />
      ) : null}
    </View>
  );
}
