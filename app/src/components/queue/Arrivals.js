import { holdsEveryWord } from '../../utils/holdsEveryWord';
import { STATUS_LOOKS } from '../../utils/visitLooks';
import { Card, EmptyState } from '../common';
import { RowSection, VisitRow } from './VisitRow';

// Today's visits, across the doctors, whose child or guardian has each word in their name.
export function Arrivals({ queues, search, onBook }) {
  const fits = ({ child, guardian }) => holdsEveryWord([child.fullName, guardian.fullName], search);
  const visits = queues
    .flatMap(({ entries, expected, noShows }) => [
      ...expected,
      ...noShows,
      ...entries.map(entry => entry.appointment),
    ])
    .filter(fits);

  if (visits.length === 0) {
    const action = { label: 'Book or add a walk-in', onPress: onBook };
    return <EmptyState icon="search" message="Nobody by that name is due today." action={action} />;
  }
  const standing = ({ queue, status }) =>
    queue ? `Position ${queue.position}` : STATUS_LOOKS[status].label;
  return (
    <Card className="max-w-[720px] pb-2">
      <RowSection title="Found" count={visits.length}>
        {visits.map(visit => (
          <VisitRow
            key={visit.id}
            visit={visit}
            note={`${visit.doctor.fullName} · ${standing(visit)}`}
            steps={['check-in', 'undo-check-in']}
          />
        ))}
      </RowSection>
    </Card>
  );
}
