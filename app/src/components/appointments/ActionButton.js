import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOfferedOutcome } from '../../hooks/appointments/useOfferedOutcome';
import { useStatusChange } from '../../hooks/appointments/useStatusChange';
import { useAlongWith } from '../../hooks/booking/useAlongWith';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { toastChange } from '../../utils/toastChange';
import { Button, confirm, IconButton } from '../common';
import { ACTION_BUTTONS } from './actionButtons';
import { RefusalSheet } from './RefusalSheet';

// The button for one status action. It renders nothing if this role does not have the action. If
// the action is refused for now, pressing it says why. `inList` hides refused actions, and adds the
// child's name to the accessibility label. `iconOnly` is for a row of one line.
export function ActionButton(props) {
  const outcome = useOfferedOutcome(props.action, props.appointment);
  if (!outcome || (props.inList && outcome.refusal)) return null;
  return <OfferedAction outcome={outcome} {...props} />;
}

function OfferedAction({
  appointment,
  action,
  outcome,
  inList,
  iconOnly,
  onDone,
  variant = 'secondary',
  ...props
}) {
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState(null);
  const defaults = ACTION_BUTTONS[action](appointment);
  const { question, done, ...buttonProps } = { variant, ...defaults, ...props };
  // The sheet has the desk's number to tap, which a toast has not.
  const showFailure = error =>
    error.code === 'staff_only' ? setRefusal(error) : toast(error.message, { tone: 'bad' });
  function showDone(changed, { alongWith } = {}) {
    if (action === 'cancel') {
      toastChange(alongWith.length > 0 ? t('The visits are canceled.') : done, appointment);
    } else if (done) toast(done);
    onDone?.(changed);
  }
  const { run, busy } = useStatusChange(appointment.id, action, showDone, showFailure);
  const { ask, isLooking } = useAlongWith();

  async function press() {
    if (outcome.refusal) return setRefusal(outcome.refusal);
    if (busy || (question && !(await confirm(question)))) return;
    if (action !== 'cancel' && action !== 'reschedule') return run();
    const alongWith = (await ask(appointment, action)).map(({ id }) => id);
    if (action === 'cancel') return run({ alongWith });
    const alongWithId = alongWith.join('_') || undefined;
    navigation.navigate('BookAppointment', { appointmentId: appointment.id, alongWithId });
  }

  const labelInList = `${defaults.label}: ${appointment.child.fullName}`;
  if (iconOnly) {
    return (
      <IconButton
        icon={defaults.icon}
        label={labelInList}
        color={busy ? 'quiet' : 'link'}
        aria-busy={busy}
        onPress={press}
      />
    );
  }
  return (
    <>
      <Button
        pill={inList}
        {...buttonProps}
        busy={busy || isLooking}
        aria-label={inList ? labelInList : undefined}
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
