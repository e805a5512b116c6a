import { useState } from 'react';
import { dateIn } from '../../../../rules/calendar.js';
import { useClosedRanges, useClosureForm, useReopen } from '../../hooks/schedule/useSchedule';
import { useNow } from '../../hooks/useNow';
import { t } from '../../utils/i18n';
import { Button, Card, QueryState, Text } from '../common';
import { FormSheet } from '../inputs';
import { DateRange, DateRangeFields, keyOfRange, ReasonAndNote } from './DateRanges';

function ClosureSheet({ clinic, today, onClose }) {
  const form = useClosureForm(clinic.id, onClose);
  return (
    <FormSheet
      title={t('Close {{clinic}}', { clinic: clinic.name })}
      submitLabel={t('Close the clinic')}
      {...{ form, onClose }}>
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
      label={t('Add a closure')}
      aria-label={t('Add a closure for {{clinic}}', { clinic: clinic.name })}
      onPress={() => setAdding(true)}
    />
  );
  const empty = (
    <Text variant="quiet">
      {t('None. A closure, such as a holiday, blocks every doctor here.')}
    </Text>
  );
  return (
    <Card
      title={t('Closures of {{clinic}}', { clinic: clinic.name })}
      action={isReadOnly ? null : add}>
      <QueryState {...{ query, empty }}>
        {ranges =>
          ranges.map(range => (
            <DateRange
              key={keyOfRange(range)}
              {...{ range, today }}
              removal={isReadOnly ? null : reopening}
              removeLabel={t('Reopen')}
            />
          ))
        }
      </QueryState>
      {isAdding ? <ClosureSheet {...{ clinic, today }} onClose={() => setAdding(false)} /> : null}
    </Card>
  );
}
