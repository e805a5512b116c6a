import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { msg } from '../../../../rules/text.js';
import { isInClinic } from '../../../../rules/visit-type.js';
import { useSession } from '../../context/SessionContext';
import { useChildren } from '../../hooks/children/useChildren';
import { useNow } from '../../hooks/useNow';
import { awayDisplay, statusDisplay, TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { ageInWords } from '../../utils/childDisplay';
import { formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { usePhotosOf } from '../booking/VisitPhotos';
import { ChildAvatar } from '../children/ChildAvatar';
import { AddressLink } from '../clinics/AddressLink';
import { MediaRow, Card, IconCircle, PhoneLink, StatusPill, Text } from '../common';
import { FileStrip } from '../files/FileStrip';
import { forecastText, waitText } from '../queue/queueCardText';
import { AppointmentNeeds } from './AppointmentNeeds';

const TYPE_HINTS = {
  remote: msg('Audio and text, here in the app'),
  video: msg('A video call, here in the app'),
};

function Fact({ icon, title, detail, children }) {
  return (
    <MediaRow top picture={<IconCircle name={icon} size={40} />}>
      <View className="min-h-10 justify-center">
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="quiet">{detail}</Text> : null}
        {children}
      </View>
    </MediaRow>
  );
}

export function AppointmentFacts({ appointment }) {
  const { user } = useSession();
  const now = useNow();
  const photos = usePhotosOf(appointment);
  const { child, clinic, doctor, guardians, queue, type } = appointment;
  const isFamily = user.role === 'guardian';
  const { data: family } = useChildren(undefined, { enabled: isFamily });

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center gap-3 border-b border-line pb-4">
        <ChildAvatar child={family?.find(({ id }) => id === child.id) ?? child} size={40} />
        <View className="shrink grow basis-[9rem]">
          <Text variant="heading">{child.fullName}</Text>
          <Text variant="quiet">{ageInWords(child.dateOfBirth, dateIn(clinic.timezone, now))}</Text>
        </View>
        <StatusPill {...statusDisplay(appointment, now)} className="self-center" />
      </View>
      <AppointmentNeeds appointment={appointment} />
      <Fact
        icon="schedule"
        title={formatAppointmentWhen(appointment, now)}
        detail={appointment.scheduled ? null : t('Not booked ahead')}
      />
      {queue && !isFamily ? (
        <Fact
          icon="format-list-numbered"
          title={t('Position {{position}}', { position: queue.position })}
          detail={
            appointment.forecast && !queue.isNext
              ? `${waitText(queue)}\n${forecastText(appointment)}`
              : null
          }>
          {queue.away ? <StatusPill {...awayDisplay(queue)} className="mt-1" /> : null}
        </Fact>
      ) : null}
      <Fact
        icon={TYPE_DISPLAY[type].icon}
        title={TYPE_DISPLAY[type].label}
        detail={t(TYPE_HINTS[type]) ?? clinic.name}>
        {isInClinic(type) ? <AddressLink address={clinic.address} className="-my-2" /> : null}
      </Fact>
      <Fact icon="medical-services" title={doctor.fullName} detail={doctor.specialty} />
      {appointment.reason || photos.length > 0 ? (
        <Fact icon="notes" title={t('Reason')} detail={appointment.reason}>
          <FileStrip files={photos} title={t('Photos')} />
        </Fact>
      ) : null}
      {isFamily
        ? null
        : guardians.map(({ id, fullName, phone, secondPhone }) => (
            <Fact key={id} icon="person" title={fullName} detail={t('Guardian')}>
              <PhoneLink phone={phone} />
              <PhoneLink phone={secondPhone} />
            </Fact>
          ))}
    </Card>
  );
}
