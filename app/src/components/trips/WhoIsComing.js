import { useState } from 'react';
import { View } from 'react-native';
import { formatAppointmentTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Icon, ListRow } from '../common';

// Gives `chosen`, and the other props of WhoIsComing. It keeps the visits that it was opened with,
// so that an action never includes one that appeared meanwhile.
export function useWhoIsComing(visitsAtFirst) {
  const [visits] = useState(visitsAtFirst);
  const [chosen, setChosen] = useState(visits);
  const onToggle = visit =>
    setChosen(visits.filter(one => chosen.includes(one) !== (one === visit)));
  return { visits, chosen, onToggle };
}

export function WhoIsComing({ visits, chosen, onToggle }) {
  if (visits.length < 2) return null;
  return (
    <View role="group" aria-label={t('Who is coming')} className="rounded-xl bg-inset">
      {visits.map(visit => {
        const isChosen = chosen.includes(visit);
        return (
          <ListRow
            key={visit.id}
            role="checkbox"
            aria-checked={isChosen}
            left={
              <Icon
                name={isChosen ? 'check-box' : 'check-box-outline-blank'}
                size={26}
                color={isChosen ? 'link' : 'quiet'}
              />
            }
            title={visit.child.fullName}
            subtitle={`${formatAppointmentTime(visit)} · ${visit.doctor.fullName}`}
            right={null}
            className="py-2"
            onPress={() => onToggle(visit)}
          />
        );
      })}
    </View>
  );
}
