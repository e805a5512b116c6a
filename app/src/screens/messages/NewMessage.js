import { Screen } from '../../components/common';
import { FamilyChoice } from '../../components/messages/FamilyChoice';
import { PatientChoice } from '../../components/messages/PatientChoice';
import { RecipientList } from '../../components/messages/RecipientList';
import { useSession } from '../../context/SessionContext';
import { t } from '../../utils/i18n';

const CHOICES = { guardian: RecipientList, doctor: PatientChoice, staff: FamilyChoice };

export default function NewMessage({ route, navigation }) {
  const { role } = useSession().user;
  const Choice = CHOICES[role];
  const open = ({ childId, doctorId, clinicId }) =>
    navigation.replace('Conversation', { childId, doctorId, clinicId });

  return (
    <Screen
      title={t('New message')}
      subtitle={role === 'guardian' ? t('Choose who to write to') : t('Choose the child')}
      scroll={role !== 'doctor'}>
      <Choice onlyChildId={route.params?.childId} onPick={open} />
    </Screen>
  );
}
