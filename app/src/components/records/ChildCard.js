import { useChild } from '../../hooks/children/useChildren';
import { Allergies } from '../children/Allergies';
import { ChildIdentity } from '../children/ChildIdentity';
import { Card } from '../common';
import { usableData } from '../common/QueryState';

// Whose chart this is, so that twins are not mixed up.
export function ChildCard({ childId, withAllergies, children }) {
  const child = usableData(useChild(childId));
  if (!child) return null;
  return (
    <Card>
      <ChildIdentity child={child} />
      {withAllergies ? <Allergies child={child} /> : null}
      {children}
    </Card>
  );
}
