import { NextAppointment, RecentRecords, Threads } from '../../components/childPage/ChildSections';
import { QuickActions } from '../../components/childPage/QuickActions';
import { QueryState, Screen } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { GuardiansRow } from '../../components/guardians/GuardiansRow';
import { ChildCard } from '../../components/records/ChildCard';
import { useChild } from '../../hooks/children/useChildren';
import { t } from '../../utils/i18n';

export default function ChildPage({ route }) {
  const { childId } = route.params;
  const query = useChild(childId);
  return (
    <Screen title={usableData(query)?.fullName ?? t('Your child')}>
      <QueryState query={query}>
        {() => (
          <>
            <ChildCard childId={childId} withCareFacts hidesName />
            <QuickActions childId={childId} />
            <NextAppointment childId={childId} />
            <RecentRecords childId={childId} />
            <Threads childId={childId} />
            <GuardiansRow childId={childId} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
