import { msg } from '../../../../rules/text.js';
import { useCoveredCall } from '../../hooks/calls/useCoveredCall';
import { useStartConsult } from '../../hooks/calls/useStartConsult';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { formatTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, ListRow, RowGroup, Sheet } from '../common';

const BOOKED_CALL = {
  video: {
    title: time => t('The {{time}} video visit', { time }),
    subtitle: msg('This starts it now, with your camera on. It counts as the booked visit.'),
  },
  remote: {
    title: time => t('The {{time}} audio visit', { time }),
    subtitle: msg('This starts it now. It counts as the booked visit.'),
  },
};

function WhichCallSheet({ consult: { candidates, start, cancel } }) {
  // A child who is in the queue already cannot get a second place in it.
  const canBeSeparate = candidates.every(({ status }) => status === 'booked');
  return (
    <Sheet title={t('Which call do you mean?')} onClose={cancel}>
      <RowGroup>
        {canBeSeparate ? (
          <ListRow
            icon="call"
            title={t('A separate audio call')}
            subtitle={t('What is booked for today stays booked.')}
            onPress={() => start()}
          />
        ) : null}
        {candidates.map(appointment => {
          const { id, type, startsAt, clinic } = appointment;
          return (
            <ListRow
              key={id}
              icon={TYPE_DISPLAY[type].icon}
              title={BOOKED_CALL[type].title(formatTime(startsAt, clinic.timezone))}
              subtitle={t(BOOKED_CALL[type].subtitle)}
              onPress={() => start(appointment)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

// Over a call it is not offered: the bar above leads back to that one.
export function StartConsultButton({ conversation }) {
  const consult = useStartConsult(conversation);
  if (useCoveredCall()) return null;
  return (
    <>
      <Button
        pill
        variant="secondary"
        icon="call"
        label={t('Start audio visit')}
        busy={consult.busy}
        onPress={consult.begin}
      />
      {consult.candidates ? <WhichCallSheet consult={consult} /> : null}
    </>
  );
}
