// The screens that open over the tabs. A visitor is someone who has not signed in.
// Only parameters whose names end in "Id" reach the address bar and survive a reload.

const signedIn = ['guardian', 'doctor', 'staff', 'admin'];

export const stackScreens = [
  // Signing in
  {
    name: 'SignIn',
    path: 'sign-in',
    roles: ['visitor'],
    load: () => import('../screens/auth/SignIn'),
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    roles: ['visitor'],
    load: () => import('../screens/auth/SignUp'),
  },
  {
    name: 'CodeSignIn',
    path: 'code',
    roles: ['visitor'],
    load: () => import('../screens/auth/CodeSignIn'),
  },
  {
    name: 'PasswordReset',
    path: 'reset-password',
    roles: ['visitor'],
    load: () => import('../screens/auth/PasswordReset'),
  },
  {
    name: 'SetUp',
    path: 'set-up',
    roles: ['visitor'],
    load: () => import('../screens/admin/SetUp'),
  },

  // Account and children
  {
    name: 'Settings',
    path: 'settings',
    roles: signedIn,
    load: () => import('../screens/settings/Settings'),
  },
  {
    name: 'ContactDetails',
    path: 'settings/contact',
    roles: signedIn,
    load: () => import('../screens/settings/ContactDetails'),
  },
  {
    name: 'EmailAddress',
    path: 'settings/email',
    roles: signedIn,
    load: () => import('../screens/settings/EmailAddress'),
  },
  {
    name: 'Password',
    path: 'settings/password',
    roles: signedIn,
    load: () => import('../screens/settings/Password'),
  },
  {
    name: 'Devices',
    path: 'settings/devices',
    roles: signedIn,
    load: () => import('../screens/settings/Devices'),
  },
  {
    name: 'DeleteAccount',
    path: 'settings/delete',
    roles: signedIn,
    load: () => import('../screens/settings/DeleteAccount'),
  },
  {
    name: 'YourData',
    path: 'settings/data',
    roles: ['guardian'],
    load: () => import('../screens/settings/YourData'),
  },
  {
    name: 'ChartOpenings',
    path: 'settings/data/:childId',
    roles: ['guardian'],
    load: () => import('../screens/settings/ChartOpenings'),
  },
  {
    name: 'ChildProfile',
    path: 'child/:childId?',
    roles: ['guardian'],
    load: () => import('../screens/children/ChildProfile'),
  },

  // Visits
  {
    name: 'BookVisit',
    path: 'book',
    roles: ['guardian', 'staff'],
    load: () => import('../screens/booking/BookVisit'),
  },
  {
    name: 'AppointmentDetail',
    path: 'appointments/:appointmentId',
    roles: ['guardian', 'doctor', 'staff'],
    load: () => import('../screens/appointments/AppointmentDetail'),
  },

  // Records
  {
    name: 'RecordDetail',
    path: 'records/:recordId',
    roles: ['guardian', 'doctor'],
    load: () => import('../screens/records/RecordDetail'),
  },
  {
    name: 'UploadRecord',
    path: 'upload/:childId',
    roles: ['guardian'],
    load: () => import('../screens/records/UploadRecord'),
  },
  {
    name: 'NoteEditor',
    path: 'patients/:childId/note',
    roles: ['doctor'],
    load: () => import('../screens/patients/NoteEditor'),
  },
  {
    name: 'PatientChart',
    path: 'patients/:childId',
    roles: ['doctor'],
    load: () => import('../screens/patients/PatientChart'),
  },

  // Messages
  {
    name: 'Conversation',
    path: 'conversation/:conversationId?',
    roles: ['guardian', 'doctor', 'staff'],
    load: () => import('../screens/messages/Conversation'),
  },
  {
    name: 'NewMessage',
    path: 'new-message',
    roles: ['guardian', 'doctor', 'staff'],
    load: () => import('../screens/messages/NewMessage'),
  },

  // Calls
  {
    name: 'Call',
    path: 'call/:appointmentId',
    roles: ['guardian', 'doctor'],
    load: () => import('../screens/calls/Call'),
  },
];
