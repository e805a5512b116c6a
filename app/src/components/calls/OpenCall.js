import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useCall } from '../../hooks/calls/useCall';
import { ageInWords } from '../../utils/childDisplay';
import { t } from '../../utils/i18n';
import { VisitPhotosButton } from '../booking/VisitPhotos';
import { Button, EmergencyLine, IconButton, Screen } from '../common';
import { CallControls } from './CallControls';
import { CallProblemNotice } from './CallProblemNotice';
import { CallStage } from './CallStage';

// The call keeps running while a chart or conversation is opened on top of this screen.
export function OpenCall({ appointment, takesOver, onEnd, onRejoin, onMessage, onAddNote }) {
  const { child, clinic, doctor, guardian, date, type } = appointment;
  const { call, media, forgetChoices } = useCall(appointment, { takesOver });
  const navigation = useNavigation();
  const isDoctor = useSession().user.role === 'doctor';
  // Any of the child's guardians may be the one who joins.
  const name = call.other?.fullName ?? call.leftBy ?? (isDoctor ? guardian : doctor).fullName;
  const openChart = () => navigation.navigate('PatientChart', { childId: child.id });

  function end() {
    forgetChoices();
    onEnd();
  }

  return (
    <Screen
      wide
      title={child.fullName}
      subtitle={t('{{age}} · with {{name}}', { age: ageInWords(child.dateOfBirth, date), name })}
      onBack={end}
      right={
        <>
          {isDoctor ? (
            <IconButton
              icon="description"
              label={t('Chart')}
              variant="secondary"
              onPress={openChart}
            />
          ) : null}
          <IconButton icon="chat" label={t('Messages')} variant="secondary" onPress={onMessage} />
        </>
      }
      footer={<CallControls call={call} media={media} video={type === 'video'} onEnd={end} />}>
      <CallProblemNotice call={call} media={media} onRejoin={onRejoin} onMessage={onMessage} />
      <CallStage call={call} name={name} />
      {isDoctor ? (
        <View className="flex-row flex-wrap justify-center gap-2">
          <VisitPhotosButton appointment={appointment} />
          {onAddNote ? (
            <Button
              pill
              variant="secondary"
              icon="note-add"
              label={t('Add note')}
              onPress={onAddNote}
            />
          ) : null}
        </View>
      ) : (
        <EmergencyLine phone={clinic.phone} className="-my-3" />
      )}
    </Screen>
  );
}
