import { useState } from 'react';
import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { formatDay } from '../../../../rules/clinic-time.js';
import { useBlockedRanges, useBlockForm, useUnblock } from '../../hooks/schedule/useSchedule';
import { useNow } from '../../hooks/useNow';
import { Button, Card, DateField, FormSheet, QueryState, Text, TextField } from '../common';

function BlockSheet({ doctor, today, onClose }) {
  const form = useBlockForm(doctor.id, { today, onDone: onClose });
  const { control } = form;
  return (
    <FormSheet
      title={`Block dates for ${doctor.fullName}`}
      submitLabel="Block"
      {...{ form, onClose }}>
      <DateField control={control} name="date" label="Date" min={today} />
      <DateField
        control={control}
        name="until"
        label="Last day (optional)"
        hint="For several days in a row."
        min={today}
      />
      <TextField
        control={control}
        name="reason"
        label="Reason (optional)"
        hint="Families do not see it."
        onSubmitEditing={form.submit}
      />
      <Text variant="quiet">Visits that are already booked are kept, and listed to be moved.</Text>
    </FormSheet>
  );
}

function BlockedRange({ range, today, unblock }) {
  const days = [...new Set([range.date, range.until])]
    .map(date => formatDay(date, today))
    .join(' to ');
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 border-t border-line pt-3">
      <View className="grow basis-32">
        <Text variant="strong">{days}</Text>
        {range.reason ? <Text variant="quiet">{range.reason}</Text> : null}
      </View>
      <Button
        variant="link"
        label="Unblock"
        aria-label={`Unblock ${days}`}
        busy={unblock.busy && unblock.input.date === range.date}
        onPress={() => unblock.run(range)}
      />
    </View>
  );
}

export function BlockedDates({ doctor, timezone }) {
  const [isBlocking, setBlocking] = useState(false);
  const today = dateIn(timezone, useNow(60_000));
  const unblock = useUnblock(doctor.id);
  const block = (
    <Button
      pill
      variant="secondary"
      icon="event-busy"
      label="Block a date"
      onPress={() => setBlocking(true)}
    />
  );
  return (
    <Card title="Blocked dates" action={block}>
      <QueryState
        query={useBlockedRanges(doctor.id)}
        empty={<Text variant="quiet">No dates are blocked.</Text>}>
        {ranges =>
          ranges.map(range => <BlockedRange key={range.date} {...{ range, today, unblock }} />)
        }
      </QueryState>
      {isBlocking ? <BlockSheet {...{ doctor, today }} onClose={() => setBlocking(false)} /> : null}
    </Card>
  );
}
