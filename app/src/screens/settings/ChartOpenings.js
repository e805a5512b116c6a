import { formatWhen } from '../../../../rules/clinic-time.js';
import { Avatar, EmptyState, ListRow, Screen } from '../../components/common';
import { PagedList } from '../../components/common/PagedList';
import { useChartOpenings, useChild } from '../../hooks/children/useChildren';
import { useNow } from '../../hooks/useNow';

export default function ChartOpenings({ route }) {
  const { childId } = route.params;
  const child = useChild(childId).data;
  const openings = useChartOpenings(childId);
  const now = useNow();

  return (
    <Screen title="Who opened the chart" subtitle={child?.fullName} scroll={false}>
      <PagedList
        query={openings}
        empty={<EmptyState icon="visibility-off" message="No doctor has opened this chart yet." />}
        renderItem={({ doctor, openedAt, timezone, coveredFor }) => (
          <ListRow
            left={<Avatar name={doctor.fullName} />}
            title={doctor.fullName}
            subtitle={[
              coveredFor && `Saw your messages as cover for ${coveredFor}`,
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
