import { foreignZoneName, formatFullDay } from '../../../../rules/clinic-time.js';
import { now } from '../../utils/clock';

// A queue's rows show bare times, so its header names the zone to a device that is elsewhere.
export const dayInWords = ({ date, timezone }) =>
  [formatFullDay(date), foreignZoneName(timezone, now())].filter(Boolean).join(' · ');
