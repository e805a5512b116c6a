import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { useDoctors } from '../../hooks/booking/useDoctors';
import { useBlockedRanges, useBlockForm, useUnblock } from '../../hooks/schedule/useSchedule';
import { useNow } from '../../hooks/useNow';
import { t } from '../../utils/i18n';
import { Button, Card, QueryState, Text } from '../common';
import { ChoiceField, FormSheet, TimeField, ToggleRow } from '../inputs';
import { DateRange, DateRangeFields, keyOfRange, ReasonAndNote } from './DateRanges';

function BlockSheet({ doctor, colleagues, today, onClose }) {
  const form = useBlockForm(doctor.id, { today, onDone: onClose });
  const { control } = form;
  const isPartOfDay = useWatch({ control, name: 'isPartOfDay' });
  const covers = colleagues.map(({ id, fullName }) => ({ value: id, label: fullName }));
  return (
    <FormSheet
      title={t('Block dates for {{doctor}}', { doctor: doctor.fullName })}
      submitLabel={t('Block')}
      {...{ form, onClose }}>
      <DateRangeFields {...{ form, today }} />
      <ToggleRow
        control={control}
        name="isPartOfDay"
        title={t('Only part of the day')}
        className="min-h-11 p-0"
      />
      {isPartOfDay ? (
        <View className="flex-row flex-wrap gap-3">
          <TimeField
            control={control}
            name="start"
            label={t('From')}
            className="shrink grow basis-[9rem]"
          />
          <TimeField
            control={control}
            name="end"
            label={t('To')}
            className="shrink grow basis-[9rem]"
          />
        </View>
      ) : null}
      {covers.length > 0 ? (
        <ChoiceField
          control={control}
          name="coverDoctorId"
          label={t('Who covers? (optional)')}
          hint={t("They can read and answer this doctor's messages during that time.")}
          options={[{ value: '', label: t('Nobody') }, ...covers]}
        />
      ) : null}
      <ReasonAndNote form={form} />
    </FormSheet>
  );
}

export function BlockedDates({ doctor, timezone }) {
  const [isBlocking, setBlocking] = useState(false);
  const today = dateIn(timezone, useNow(60_000));
  const removal = useUnblock(doctor.id);
  const colleagues = (useDoctors().data ?? []).filter(({ id }) => id !== doctor.id);
  function coverOf({ coverDoctorId }) {
    const cover = colleagues.find(({ id }) => id === coverDoctorId);
    return cover && t('Covered by {{name}}', { name: cover.fullName });
  }
  const block = (
    <Button
      pill
      variant="secondary"
      icon="event-busy"
      label={t('Block a date')}
      onPress={() => setBlocking(true)}
    />
  );
  return (
    <Card title={t('Blocked dates')} action={block}>
      <QueryState
        query={useBlockedRanges(doctor.id)}
        empty={<Text variant="quiet">{t('No dates are blocked.')}</Text>}>
        {ranges =>
          ranges.map(range => (
            <DateRange
              key={keyOfRange(range)}
              {...{ range, today, removal }}
              notes={coverOf(range)}
              removeLabel={t('Unblock')}
            />
          ))
        }
      </QueryState>
      {isBlocking ? (
        <BlockSheet {...{ doctor, colleagues, today }} onClose={() => setBlocking(false)} />
      ) : null}
    </Card>
  );
}
