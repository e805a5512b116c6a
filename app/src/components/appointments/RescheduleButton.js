import { ActionButton } from './ActionButton';

export const RescheduleButton = ({ appointment }) => (
  <ActionButton appointment={appointment} action="reschedule" variant="main" />
);
