import { msg } from '../../../rules/text.js';

const messages = {
  name: 'Messages',
  title: msg('Messages'),
  path: 'messages',
  icon: 'chat',
  load: () => import('../screens/messages/Messages'),
};

const queue = { name: 'Queue', title: msg('Queue'), path: 'queue', icon: 'format-list-numbered' };

// Each role's tabs, in order.
export const tabsByRole = {
  guardian: [
    {
      name: 'Home',
      title: msg('Home'),
      path: 'home',
      icon: 'home',
      // In the web app's first file, since a parent on a bad signal opens it first.
      eager: 'GuardianHome',
    },
    {
      name: 'Appointments',
      title: msg('Appointments'),
      path: 'appointments',
      icon: 'event',
      load: () => import('../screens/appointments/Appointments'),
    },
    {
      name: 'Records',
      title: msg('Records'),
      path: 'records',
      icon: 'description',
      load: () => import('../screens/records/Records'),
    },
    messages,
  ],
  doctor: [
    { ...queue, load: () => import('../screens/queue/DoctorQueue') },
    {
      name: 'Schedule',
      title: msg('Schedule'),
      path: 'schedule',
      icon: 'date-range',
      load: () => import('../screens/schedule/Schedule'),
    },
    {
      name: 'Patients',
      title: msg('Patients'),
      path: 'patients',
      icon: 'people',
      load: () => import('../screens/patients/Patients'),
    },
    messages,
  ],
  staff: [
    { ...queue, load: () => import('../screens/queue/DeskQueue') },
    {
      name: 'Book',
      title: msg('Book'),
      path: 'desk',
      icon: 'event-available',
      load: () => import('../screens/desk/DeskBook'),
    },
    messages,
  ],
  admin: [
    {
      name: 'Clinics',
      title: msg('Clinics'),
      path: 'clinics',
      icon: 'local-hospital',
      load: () => import('../screens/admin/Clinics'),
    },
    {
      name: 'Staff',
      title: msg('Staff'),
      path: 'staff',
      icon: 'badge',
      load: () => import('../screens/admin/Staff'),
    },
    {
      name: 'Hours',
      title: msg('Hours'),
      path: 'hours',
      icon: 'date-range',
      load: () => import('../screens/admin/Hours'),
    },
  ],
};
