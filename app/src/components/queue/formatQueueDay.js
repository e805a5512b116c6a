import { now } from '../../utils/clock';
import { foreignZoneName, formatFullDay } from '../../utils/dates';

// Queue rows show times without a zone, so the header names the clinic's zone when the device is in
// another.
export const formatQueueDay = ({ date, timezone }) =>
  [formatFullDay(date), foreignZoneName(timezone, now())].filter(Boolean).join(' · ');
