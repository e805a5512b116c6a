import { add } from 'date-fns/add';
import { useState } from 'react';
import { View } from 'react-native';
import { FOLLOW_UP_NOTICE_DAYS } from '../../../../rules/follow-ups.js';
import { useAddFollowUp, useFollowUps } from '../../hooks/followUps/useFollowUps';
import { useToday } from '../../hooks/useToday';
import { now } from '../../utils/clock';
import { formatDay, ownDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, ErrorNotice, ListRow, Sheet } from '../common';
import { ChoiceField, DateField, ToggleRow } from '../inputs';
import { RemoveFollowUp } from './RemoveFollowUp';

const USUAL_WAITS = [
  { weeks: 1 },
  { weeks: 2 },
  { months: 1 },
  { months: 3 },
  { months: 6 },
  { months: 12 },
];

const optionOf = wait => ({
  value: ownDate(add(now(), wait)),
  label: wait.weeks
    ? t('{{count}} weeks', { count: wait.weeks, defaultValue_one: '1 week' })
    : t('{{count}} months', { count: wait.months, defaultValue_one: '1 month' }),
});

// A child's follow-ups that have no visit yet.
export function OpenFollowUps({ child }) {
  const followUps = useFollowUps(child.id).data ?? [];
  const today = useToday();
  if (followUps.length === 0) return null;
  return (
    <View className="rounded-lg bg-inset">
      {followUps.map(followUp => (
        <ListRow
          key={followUp.id}
          title={t('Due back: {{day}}', { day: formatDay(followUp.dueOn, today) })}
          subtitle={followUp.doctorName}
          className="py-2"
          right={<RemoveFollowUp {...{ followUp, child }} />}
        />
      ))}
    </View>
  );
}

function FollowUpSheet({ child, saveLabel = t('Save'), onSaved, onClose }) {
  const today = useToday();
  const [dueOn, setDueOn] = useState('');
  const [isCheckup, setIsCheckup] = useState(false);
  const saving = useAddFollowUp(child.id, followUp => {
    toast(
      t('{{child}} is due back on {{day}}.', {
        child: child.fullName,
        day: formatDay(followUp.dueOn),
      }),
    );
    onClose();
    onSaved?.();
  });
  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label={saveLabel}
        disabled={!dueOn}
        busy={saving.busy}
        onPress={() => saving.run({ dueOn, purpose: isCheckup ? 'checkup' : 'any' })}
      />
    </>
  );

  return (
    <Sheet
      title={t('Ask {{child}} to come back', { child: child.fullName })}
      {...{ footer, onClose }}>
      <OpenFollowUps child={child} />
      <ChoiceField
        label={t('Come back in')}
        options={USUAL_WAITS.map(optionOf)}
        value={dueOn}
        onChange={setDueOn}
      />
      <DateField
        label={t('Around this date')}
        hint={t('The family gets a reminder to book, up to {{days}} days ahead.', {
          days: FOLLOW_UP_NOTICE_DAYS,
        })}
        min={today}
        value={dueOn}
        onChange={setDueOn}
      />
      <ToggleRow
        title={t('For a checkup')}
        value={isCheckup}
        onChange={setIsCheckup}
        className="px-0"
      />
    </Sheet>
  );
}

// `onSaved` is what follows the save, and `saveLabel` names both.
export function FollowUpButton({ child, saveLabel, onSaved, ...button }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        pill
        variant="secondary"
        icon="event-repeat"
        label={t('Ask to come back')}
        {...button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <FollowUpSheet {...{ child, saveLabel, onSaved }} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}
