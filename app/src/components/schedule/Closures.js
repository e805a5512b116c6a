import { useState } from 'react';
import { dateIn } from '../../../../rules/calendar.js';
import { useClosedRanges, useClosureForm, useReopen } from '../../hooks/schedule/useSchedule';
import { useNow } from '../../hooks/useNow';
import { Button, Card, QueryState, Text } from '../common';
import { FormSheet } from '../inputs';
import { DateRange, DateRangeFields, keyOfRange, ReasonAndNote } from './DateRanges';

function ClosureSheet({ clinic, today, onClose }) {
  const form = useClosureForm(clinic.id, onClose);
  return (
    <FormSheet title={`Close ${clinic.name}`} submitLabel="Close the clinic" {...{ form, onClose }}>
      <DateRangeFields {...{ form, today }} />
      <ReasonAndNote form={form} />
    </FormSheet>
  );
}

// With `isReadOnly`, as for a doctor, it shows only while there are any.
export function Closures({ clinic, isReadOnly }) {
  const [isAdding, setAdding] = useState(false);
  const today = dateIn(clinic.timezone, useNow(60_000));
  const query = useClosedRanges(clinic.id);
  const reopening = useReopen(clinic.id);
  if (isReadOnly && !query.data?.length) return null;

  const add = (
    <Button
      pill
      variant="secondary"
      icon="domain-disabled"
      label="Add a closure"
      aria-label={`Add a closure of ${clinic.name}`}
      onPress={() => setAdding(true)}
    />
  );
  const empty = (
    <Text variant="quiet">None. A closure blocks every doctor here, as for a holiday.</Text>
  );
  return (
    <Card title={`Closures of ${clinic.name}`} action={isReadOnly ? null : add}>
      <QueryState {...{ query, empty }}>
        {ranges =>
          ranges.map(range => (
            <DateRange
              key={keyOfRange(range)}
              {...{ range, today }}
              removal={isReadOnly ? null : reopening}
              removeLabel="Reopen"
            />
          ))
        }
      </QueryState>
      {isAdding ? <ClosureSheet {...{ clinic, today }} onClose={() => setAdding(false)} /> : null}
    </Card>
  );
}
