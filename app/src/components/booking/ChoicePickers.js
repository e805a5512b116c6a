import { formatDate } from '../../../../rules/clinic-time.js';
import { clinicPlace } from '../../../../rules/words.js';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { ChildAvatar } from '../children/ChildAvatar';
import { IconCircle } from '../common';
import { ChoiceCard, ChoiceList } from './ChoiceCard';

export function ChildPicker({ family, chosen, onChoose }) {
  return (
    <ChoiceList label="Child">
      {family.map(child => (
        <ChoiceCard
          key={child.id}
          left={<ChildAvatar child={child} />}
          title={child.fullName}
          subtitle={`Born ${formatDate(child.dateOfBirth)}`}
          selected={child.id === chosen?.id}
          onPress={() => onChoose(child.id)}
        />
      ))}
    </ChoiceList>
  );
}

export function TypePicker({ types, type: chosen, doctor: { clinic }, onChoose }) {
  const meanings = {
    clinic: clinicPlace(clinic.name, clinic.address),
    remote: 'Talk by audio and text, in this app',
    video: 'A live video call, in this app',
  };
  return (
    <ChoiceList label="Type of visit">
      {Object.entries(TYPE_DISPLAY)
        .filter(([type]) => types.includes(type))
        .map(([type, { icon, label }]) => (
          <ChoiceCard
            key={type}
            left={<IconCircle name={icon} />}
            title={label}
            subtitle={meanings[type]}
            selected={type === chosen}
            onPress={() => onChoose(type)}
          />
        ))}
    </ChoiceList>
  );
}
