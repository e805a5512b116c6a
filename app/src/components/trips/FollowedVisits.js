import { useState } from 'react';
import { checkInOpensAt, hasQueueCard, isCheckedIn } from '../../../../rules/appointment-status.js';
import { formatAppointmentWhen } from '../../utils/dates';
import { useFollowedStep } from '../../hooks/appointments/useFollowed';
import { stalenessText } from '../../hooks/queue/useStaleness';
import { useNow } from '../../hooks/useNow';
import { now as serverNow } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { leadOf } from '../../utils/tripCards';
import { Button, Card, EmptyState, Sheet, Text } from '../common';
import { QueueCard } from '../queue/QueueCard';
import { needsTheDesk, stageOf } from '../queue/queueCardText';
import { TravelChoice } from './TravelChoice';

function withoutWait(visits, now) {
  const having = status => visits.find(visit => visit.status === status);
  if (having('booked')) {
    const when = formatAppointmentWhen(having('booked'), now);
    return {
      icon: 'event',
      message: t('{{when}}. Open this link on that day to check in.', { when }),
    };
  }
  if (having('completed')) return { icon: 'check', tone: 'good', message: t('The visit is over.') };
  const message = having('no_show')
    ? t('The visit was missed. The front desk can help.')
    : t('The visit was canceled. The front desk can help.');
  return { icon: 'event-busy', tone: 'caution', message };
}

// The live card of a shared link, with its two buttons.
export function FollowedVisits({ token, visits, query }) {
  const [isChoosingTravel, setChoosingTravel] = useState(false);
  const { run, busy } = useFollowedStep(token, () => setChoosingTravel(false));
  // Each reply corrects the clock, and the tick covers the time without replies.
  useNow();
  const now = serverNow();
  const todays = visits.filter(visit => hasQueueCard(visit, now));
  if (todays.length === 0)
    return (
      <Card>
        <EmptyState {...withoutWait(visits, now)} />
      </Card>
    );

  const lead = leadOf(todays);
  const isAway = todays.some(({ queue }) => queue?.away);
  const canCheckIn = lead.status === 'booked' && !isCheckedIn(lead) && now >= checkInOpensAt(lead);
  const canLeave = canCheckIn || (lead.status === 'checked_in' && !isAway);
  const isLive = !query.isError && !query.isPaused;
  const chooseTravel = () => setChoosingTravel(true);
  return (
    <Card>
      <QueueCard
        visits={todays}
        now={now}
        label={t('Your place in line')}
        staleness={isLive ? null : stalenessText(query)}
        onChangeTravel={chooseTravel}
      />
      {needsTheDesk(stageOf(lead, now)) ? null : (
        <>
          {isAway || canCheckIn ? (
            <Button
              label={t("I'm here")}
              icon="how-to-reg"
              busy={busy}
              onPress={() => run({ action: 'arrive' })}
            />
          ) : null}
          {canLeave ? (
            <Button
              variant="secondary"
              label={t('Wait somewhere else')}
              icon="directions-walk"
              onPress={chooseTravel}
            />
          ) : null}
          {isAway ? (
            <Text variant="quiet" className="text-center">
              {t('Keep this page open. It cannot send you alerts.')}
            </Text>
          ) : null}
        </>
      )}
      {isChoosingTravel ? (
        <Sheet title={t('How far away are you?')} onClose={() => setChoosingTravel(false)}>
          <TravelChoice
            disabled={busy}
            onChoose={travelMinutes => run({ action: 'wait-elsewhere', travelMinutes })}
          />
        </Sheet>
      ) : null}
    </Card>
  );
}
