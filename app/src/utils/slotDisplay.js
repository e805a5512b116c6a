import { MINUTE } from '../../../rules/calendar.js';
import { t } from './i18n';

export const purposeDisplay = () => ({
  sick: { label: t('Sick'), icon: 'sick' },
  checkup: { label: t('Checkup'), icon: 'health-and-safety' },
});

export const minutesOfSlot = ({ startsAt, endsAt }) =>
  (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE;

// What the desk should know before it uses a slot: "Held", "Sick", both or neither.
export const restrictionsOf = ({ opensAt, purpose }) =>
  [opensAt && t('Held'), purposeDisplay()[purpose]?.label].filter(Boolean);

// A slot, and those that follow it when siblings are booked together.
export const runOf = slot => [slot, ...(slot.followedBy ?? [])];
