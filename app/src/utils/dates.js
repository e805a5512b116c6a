// The dates and times of rules/clinic-time.js, in the words of this device's user.
import * as clinicTime from '../../../rules/clinic-time.js';
import { t } from './i18n';

const worded =
  format =>
  (...input) =>
    t(format(...input));

export const { ownDate } = clinicTime;
export const foreignZoneName = worded(clinicTime.foreignZoneName);
export const formatAppointmentDay = worded(clinicTime.formatAppointmentDay);
export const formatAppointmentTime = worded(clinicTime.formatAppointmentTime);
export const formatAppointmentWhen = worded(clinicTime.formatAppointmentWhen);
export const formatClock = worded(clinicTime.formatClock);
export const formatDate = worded(clinicTime.formatDate);
export const formatDay = worded(clinicTime.formatDay);
export const formatFullDay = worded(clinicTime.formatFullDay);
export const formatHourAndMinute = worded(clinicTime.formatHourAndMinute);
export const formatLocalDate = worded(clinicTime.formatLocalDate);
export const formatOwnTime = worded(clinicTime.formatOwnTime);
export const formatTime = worded(clinicTime.formatTime);
export const formatWeekday = worded(clinicTime.formatWeekday);
export const formatWhen = worded(clinicTime.formatWhen);
export const zoneName = worded(clinicTime.zoneName);
