import { AddressPrompt } from '../../components/account/AddressPrompt';
import { Button, EmptyState, QueryState, Screen } from '../../components/common';
import { InvitationPrompt } from '../../components/guardians/InvitationPrompt';
import { Children } from '../../components/home/Children';
import { ClinicPhones, ClosedClinics } from '../../components/home/FamilyClinics';
import { NoticesAbove, NoticesBelow } from '../../components/home/FamilyNoticeCards';
import { InstallOffer } from '../../components/home/InstallOffer';
import { MissedAppointments } from '../../components/home/MissedAppointments';
import { MissingSexPrompt } from '../../components/home/MissingSexPrompt';
import { UpcomingAppointments } from '../../components/home/UpcomingAppointments';
import { StuckMessagesNotice } from '../../components/messages/StuckMessagesNotice';
import { AlertsOffer } from '../../components/notices/AlertsOffer';
import { useSession } from '../../context/SessionContext';
import { useTodaysVisits } from '../../hooks/appointments/useTodaysVisits';
import { useChildren } from '../../hooks/children/useChildren';
import { useNow } from '../../hooks/useNow';
import { t } from '../../utils/i18n';

function greetingAt(now) {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) return t('Good morning');
  return hour >= 12 && hour < 18 ? t('Good afternoon') : t('Good evening');
}

export default function GuardianHome({ navigation }) {
  const { user } = useSession();
  const children = useChildren();
  // On the day of a visit its card has the main button, and whatever can wait does.
  const isVisitDay = useTodaysVisits().length > 0;
  const footers = {
    book: {
      label: t('Book a visit'),
      icon: 'add',
      variant: isVisitDay ? 'secondary' : 'main',
      onPress: () => navigation.navigate('BookAppointment'),
    },
    add: {
      label: t('Add a child'),
      icon: 'add',
      onPress: () => navigation.navigate('ChildProfile'),
    },
  };
  const mainAction = children.data && footers[children.data.length > 0 ? 'book' : 'add'];

  return (
    <Screen
      title={greetingAt(useNow(60_000))}
      subtitle={user.fullName}
      footer={mainAction && <Button {...mainAction} />}>
      <StuckMessagesNotice />
      <NoticesAbove isVisitDay={isVisitDay} />
      <InvitationPrompt />
      <ClosedClinics />
      <QueryState
        query={children}
        empty={
          <EmptyState
            icon="child-care"
            message={t("Start with your child's name and birthday. Then you can book visits.")}
            action={{
              variant: 'link',
              label: t('Enter an invitation code'),
              onPress: () => navigation.navigate('AcceptInvitation'),
            }}
          />
        }>
        {family => (
          <>
            <MissedAppointments />
            <UpcomingAppointments family={family} />
            <AlertsOffer />
            <MissingSexPrompt family={family} />
            <Children family={family} />
            {isVisitDay ? <NoticesBelow /> : <InstallOffer />}
          </>
        )}
      </QueryState>
      <ClinicPhones />
      <AddressPrompt onlyUrgent={isVisitDay} />
    </Screen>
  );
}
