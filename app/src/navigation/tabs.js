// Each role's tabs, in order.

const messages = {
  name: 'Messages',
  path: 'messages',
  icon: 'chat',
  load: () => import('../screens/messages/Messages'),
};

const queue = { name: 'Queue', path: 'queue', icon: 'format-list-numbered' };

export const tabsByRole = {
  guardian: [
    {
      name: 'Home',
      path: 'home',
      icon: 'home',
      // In the web app's first file, since a parent on a bad signal opens it first.
      eager: 'GuardianHome',
    },
    {
      name: 'Appointments',
      path: 'appointments',
      icon: 'event',
      load: () => import('../screens/appointments/Appointments'),
    },
    {
      name: 'Records',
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
      path: 'schedule',
      icon: 'date-range',
      load: () => import('../screens/schedule/Schedule'),
    },
    {
      name: 'Patients',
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
      path: 'desk',
      icon: 'event-available',
      load: () => import('../screens/desk/DeskBook'),
    },
    messages,
  ],
  admin: [
    {
      name: 'Clinics',
      path: 'clinics',
      icon: 'local-hospital',
      load: () => import('../screens/admin/Clinics'),
    },
    { name: 'Staff', path: 'staff', icon: 'badge', load: () => import('../screens/admin/Staff') },
    {
      name: 'Hours',
      path: 'hours',
      icon: 'date-range',
      load: () => import('../screens/admin/Hours'),
    },
  ],
};
