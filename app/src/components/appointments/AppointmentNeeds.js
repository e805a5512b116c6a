import { useSession } from '../../context/SessionContext';
import { useChild } from '../../hooks/children/useChildren';
import { CareFacts } from '../children/CareFacts';
import { InterpreterPill } from '../children/InterpreterPill';

// Everyone sees that an interpreter is needed. The doctor also sees allergies and medicines.
export function AppointmentNeeds({ appointment }) {
  const isDoctor = useSession().user.role === 'doctor';
  const child = useChild(isDoctor ? appointment.childId : undefined).data;
  if (child) return <CareFacts child={child} />;
  return <InterpreterPill language={appointment.interpreterLanguage} />;
}
