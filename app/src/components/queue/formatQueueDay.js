import { foreignZoneName, formatFullDay } from '../../../../rules/clinic-time.js';
import { now } from '../../utils/clock';

// Queue rows show times without a zone, so the header names the clinic's zone when the device is in
// another.
export const formatQueueDay = ({ date, timezone }) =>
  [formatFullDay(date), foreignZoneName(timezone, now())].filter(Boolean).join(' · ');
