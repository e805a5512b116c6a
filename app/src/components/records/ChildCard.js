import { useSession } from '../../context/SessionContext';
import { useChild } from '../../hooks/children/useChildren';
import { formatSexAndBloodGroup } from '../../utils/childDisplay';
import { CareFacts } from '../children/CareFacts';
import { ChildIdentity } from '../children/ChildIdentity';
import { DoctorsProfileTools } from '../children/DoctorsProfileTools';
import { Card, Text } from '../common';
import { usableData } from '../common/QueryState';

// Whose chart this is, so that twins are not mixed up.
export function ChildCard({ childId, withCareFacts, hidesName, children }) {
  const child = usableData(useChild(childId));
  const isDoctor = useSession().user.role === 'doctor';
  if (!child) return null;
  return (
    <Card>
      <ChildIdentity child={child} hidesName={hidesName}>
        {withCareFacts ? <Text variant="quiet">{formatSexAndBloodGroup(child)}</Text> : null}
      </ChildIdentity>
      {withCareFacts ? <CareFacts child={child} /> : null}
      {withCareFacts && isDoctor ? <DoctorsProfileTools child={child} /> : null}
      {children}
    </Card>
  );
}
