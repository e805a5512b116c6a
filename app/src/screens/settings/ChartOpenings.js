import { Avatar, EmptyState, ListRow, Screen } from '../../components/common';
import { PagedList } from '../../components/common/PagedList';
import { useChartOpenings, useChild } from '../../hooks/children/useChildren';
import { useNow } from '../../hooks/useNow';
import { formatWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';

export default function ChartOpenings({ route }) {
  const { childId } = route.params;
  const child = useChild(childId).data;
  const openings = useChartOpenings(childId);
  const now = useNow();

  return (
    <Screen title={t('Who opened the chart')} subtitle={child?.fullName} scroll={false}>
      <PagedList
        query={openings}
        empty={
          <EmptyState icon="visibility-off" message={t('No doctor has opened this chart yet.')} />
        }
        renderItem={({ doctor, openedAt, timezone, coveredFor }) => (
          <ListRow
            left={<Avatar name={doctor.fullName} />}
            title={doctor.fullName}
            subtitle={[
              coveredFor &&
                t('Saw your messages while covering for {{doctor}}', { doctor: coveredFor }),
              formatWhen(openedAt, timezone, now),
            ]
              .filter(Boolean)
              .join('\n')}
            className="rounded-2xl bg-card"
          />
        )}
      />
    </Screen>
  );
}
