// The newer API of expo-calendar opens the form only from a calendar, which needs a permission.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { ALARM_MINUTES, calendarEventOf } from '../../../rules/calendar-event.js';
import { t } from '../utils/i18n';
import { withSystemDialog } from '../utils/systemDialog';

const formNeedsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

// Opens the system's event form, filled in. The app reads nothing of the calendar.
export async function addToCalendar({ type, startsAt, endsAt, child, doctor, clinic }) {
  if (formNeedsPermission() && !(await Calendar.requestCalendarPermissionsAsync()).granted) {
    throw new Error(t("Allow the calendar for this app in your phone's Settings, and try again."));
  }
  const facts = {
    type,
    childName: child.fullName,
    doctorName: doctor.fullName,
    clinicName: clinic.name,
    clinicAddress: clinic.address,
    clinicPhone: clinic.phone,
  };
  const { summary, location, description } = calendarEventOf(facts, t);
  const event = {
    title: summary,
    ...(location && { location }),
    notes: description,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    timeZone: clinic.timezone,
    alarms: [{ relativeOffset: -ALARM_MINUTES }],
  };
  await withSystemDialog(() => Calendar.createEventInCalendarAsync(event)).catch(() => {
    throw new Error(t("Your phone's calendar could not be opened."));
  });
}
