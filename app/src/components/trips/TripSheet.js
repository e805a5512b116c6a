import { isCheckedIn } from '../../../../rules/appointment-status.js';
import { useTripStep } from '../../hooks/appointments/useTrip';
import { t } from '../../utils/i18n';
import { Button, Sheet } from '../common';
import { TravelChoice } from './TravelChoice';
import { useWhoIsComing, WhoIsComing } from './WhoIsComing';

// Asks who is coming and how far away they are, and then takes the step: check-in or wait-elsewhere.
export function TripSheet({ visits, action, onClose }) {
  const isCheckIn = action === 'check-in';
  const coming = useWhoIsComing(isCheckIn ? visits : visits.filter(isCheckedIn));
  const { run, busy } = useTripStep(coming.chosen, action, onClose);
  const isNobody = coming.chosen.length === 0;
  return (
    <Sheet
      title={isCheckIn ? t('Where are you?') : t('How far away are you?')}
      onClose={onClose}
      footer={
        isCheckIn ? (
          <Button
            label={t("I'm here")}
            icon="how-to-reg"
            busy={busy}
            disabled={isNobody}
            onPress={() => run()}
          />
        ) : null
      }>
      <WhoIsComing {...coming} />
      <TravelChoice
        disabled={busy || isNobody}
        onChoose={travelMinutes => run({ travelMinutes })}
      />
    </Sheet>
  );
}
