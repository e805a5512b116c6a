import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAvailableActions } from '../../hooks/appointments/useAvailableActions';
import { useStatusChange } from '../../hooks/appointments/useStatusChange';
import { toast } from '../../utils/toast';
import { Button, confirm } from '../common';
import { ACTION_BUTTONS } from './actionButtons';
import { RefusalSheet } from './RefusalSheet';

// The button for one status action. It renders nothing if this role does not have the action. If
// the action is refused for now, pressing it says why. `inList` hides refused actions, and adds the
// child's name to the accessibility label.
export function ActionButton({ appointment, action, inList, variant = 'secondary', ...props }) {
  const navigation = useNavigation();
  const outcome = useAvailableActions(appointment)[action];
  const [refusal, setRefusal] = useState(null);
  const defaults = ACTION_BUTTONS[action](appointment);
  const { question, done, ...buttonProps } = { variant, ...defaults, ...props };
  const { run, busy } = useStatusChange(appointment.id, action, () => done && toast(done));
  if (!outcome || (inList && outcome.refusal)) return null;

  async function press() {
    if (outcome.refusal) setRefusal(outcome.refusal);
    else if (action === 'reschedule')
      navigation.navigate('BookAppointment', { appointmentId: appointment.id });
    else if (!busy && (!question || (await confirm(question)))) run();
  }

  return (
    <>
      <Button
        pill={inList}
        {...buttonProps}
        busy={busy}
        aria-label={inList ? `${defaults.label}: ${appointment.child.fullName}` : undefined}
        onPress={press}
      />
      {refusal ? (
        <RefusalSheet
          appointment={appointment}
          refusal={refusal}
          onClose={() => setRefusal(null)}
        />
      ) : null}
    </>
  );
}
