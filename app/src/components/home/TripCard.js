import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { isCall } from '../../../../rules/visit-type.js';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';
import { childrenOf, leadOf, namesOf } from '../../utils/tripCards';
import { FamilyAction, nextStepOf } from '../appointments/FamilyAction';
import { ChildAvatar } from '../children/ChildAvatar';
import { Card, ListRow } from '../common';
import { TripStatus } from '../trips/TripStatus';

const MOST_AVATARS = 3;

// `family` is the list of children, which has their photos.
function Avatars({ visits, family }) {
  return (
    <View className="flex-row">
      {childrenOf(visits)
        .slice(0, MOST_AVATARS)
        .map((child, index) => (
          <View
            key={child.id}
            className={`rounded-full border-2 border-card ${index > 0 ? '-ml-2' : ''}`}>
            <ChildAvatar child={family.find(({ id }) => id === child.id) ?? child} size={40} />
          </View>
        ))}
    </View>
  );
}

// Who, how long, and the one thing to do now. Everything else is on the visit's page.
export function TripCard({ visits, family, query, now }) {
  const navigation = useNavigation();
  const { id: appointmentId, type } = leadOf(visits);
  return (
    <Card>
      <ListRow
        left={<Avatars visits={visits} family={family} />}
        title={namesOf(visits).join('\n')}
        subtitle={isCall(type) ? TYPE_DISPLAY[type].label : null}
        aria-label={t("{{names, list}}: open today's visit", { names: namesOf(visits) })}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
        className="min-h-11 p-0"
      />
      <TripStatus visits={visits} query={query} />
      <FamilyAction step={nextStepOf(visits, now)} visits={visits} now={now} />
    </Card>
  );
}
