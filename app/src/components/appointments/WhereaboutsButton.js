import { useState } from 'react';
import { View } from 'react-native';
import { useAvailableActions } from '../../hooks/appointments/useAvailableActions';
import { useStatusChange } from '../../hooks/appointments/useStatusChange';
import { Button, Chip, Sheet, Text } from '../common';
import { ActionButton } from './ActionButton';
import { ACTION_BUTTONS } from './actionButtons';

const JOURNEY_MINUTES = [5, 10, 15, 20, 30, 45];

function WhereaboutsSheet({ appointment, action, onClose }) {
  const { run, busy } = useStatusChange(appointment.id, action, onClose);
  const isCheckIn = action === 'check-in';
  return (
    <Sheet
      title={isCheckIn ? 'Where are you?' : 'Wait somewhere else'}
      onClose={onClose}
      footer={
        isCheckIn ? (
          <Button label="I'm here" icon="how-to-reg" busy={busy} onPress={() => run()} />
        ) : null
      }>
      <Text>
        Away from the clinic, {appointment.child.fullName} keeps a place in the queue, and we say
        when to set off. How long is the journey?
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {JOURNEY_MINUTES.map(travelMinutes => (
          <Chip
            key={travelMinutes}
            label={`${travelMinutes} min away`}
            disabled={busy}
            className="grow basis-[8rem]"
            onPress={() => run({ travelMinutes })}
          />
        ))}
      </View>
    </Sheet>
  );
}

// The button of an action that first asks how far away the family is: check-in or wait-elsewhere.
export function WhereaboutsButton({ appointment, action, ...props }) {
  const outcome = useAvailableActions(appointment)[action];
  const [isOpen, setOpen] = useState(false);
  if (!outcome) return null;
  if (outcome.refusal) return <ActionButton appointment={appointment} action={action} {...props} />;
  const { label, icon } = ACTION_BUTTONS[action](appointment);
  return (
    <>
      <Button {...{ label, icon, ...props }} onPress={() => setOpen(true)} />
      {isOpen ? (
        <WhereaboutsSheet {...{ appointment, action }} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
}
