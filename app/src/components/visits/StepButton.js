import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useVisitActions } from '../../hooks/visits/useVisitActions';
import { useVisitStep } from '../../hooks/visits/useVisitStep';
import { toast } from '../../utils/toast';
import { Button, confirm } from '../common';
import { RefusalSheet } from './RefusalSheet';
import { STEP_LOOKS } from './stepLooks';

// Draws nothing when the table of statuses offers this person no such step. One that is refused
// explains itself when pressed. `inList` leaves those out, and names the child to a screen reader.
export function StepButton({ visit, action, inList, variant = 'secondary', ...props }) {
  const navigation = useNavigation();
  const outcome = useVisitActions(visit)[action];
  const [refusal, setRefusal] = useState(null);
  const standard = STEP_LOOKS[action](visit);
  const { question, done, ...look } = { variant, ...standard, ...props };
  const { run, busy } = useVisitStep(visit.id, action, () => done && toast(done));
  if (!outcome || (inList && outcome.refusal)) return null;

  async function press() {
    if (outcome.refusal) setRefusal(outcome.refusal);
    else if (action === 'reschedule') navigation.navigate('BookVisit', { appointmentId: visit.id });
    else if (!busy && (!question || (await confirm(question)))) run();
  }

  return (
    <>
      <Button
        pill={inList}
        {...look}
        busy={busy}
        aria-label={inList ? `${standard.label}: ${visit.child.fullName}` : undefined}
        onPress={press}
      />
      {refusal ? (
        <RefusalSheet visit={visit} refusal={refusal} onClose={() => setRefusal(null)} />
      ) : null}
    </>
  );
}
