import { CARE_ROLES, ROLES, STAFF_ROLES } from '../../../rules/roles.js';
import { msg } from '../../../rules/text.js';

// The screens that open over the tabs. A visitor is someone who has not signed in, and
// `newPassword` someone who must first replace the password that an admin set.
// `newAuthenticator` is a member of staff who must first add an authenticator app.
// Only parameters whose names end in "Id" reach the address bar and survive a reload.
// A browser keeps `title` in its history, so it is fixed and never names a child.

export const stackScreens = [
  // Signing in
  {
    name: 'SignIn',
    title: msg('Sign in'),
    path: 'sign-in',
    roles: ['visitor'],
    load: () => import('../screens/auth/SignIn'),
  },
  {
    name: 'SignUp',
    title: msg('Sign up'),
    path: 'sign-up',
    roles: ['visitor'],
    load: () => import('../screens/auth/SignUp'),
  },
  {
    name: 'CodeSignIn',
    title: msg('Sign in with a code'),
    path: 'code',
    roles: ['visitor'],
    load: () => import('../screens/auth/CodeSignIn'),
  },
  {
    name: 'PasswordReset',
    title: msg('Reset your password'),
    path: 'reset-password',
    roles: ['visitor'],
    load: () => import('../screens/auth/PasswordReset'),
  },
  {
    name: 'SetUp',
    title: msg('Set up the practice'),
    path: 'set-up',
    roles: ['visitor'],
    load: () => import('../screens/admin/SetUp'),
  },
  {
    name: 'ChoosePassword',
    title: msg('Choose your own password'),
    path: 'choose-password',
    roles: ['newPassword'],
    load: () => import('../screens/auth/ChoosePassword'),
  },
  {
    name: 'AddAuthenticator',
    title: msg('Authenticator app'),
    path: 'add-authenticator',
    roles: ['newAuthenticator'],
    load: () => import('../screens/settings/Authenticator'),
  },

  // Account and children
  {
    name: 'Settings',
    title: msg('Settings'),
    path: 'settings',
    roles: ROLES,
    load: () => import('../screens/settings/Settings'),
  },
  {
    name: 'ContactDetails',
    title: msg('Contact details'),
    path: 'settings/contact',
    roles: ROLES,
    load: () => import('../screens/settings/ContactDetails'),
  },
  {
    name: 'EmailAddress',
    title: msg('Email address'),
    path: 'settings/email',
    roles: ROLES,
    load: () => import('../screens/settings/EmailAddress'),
  },
  {
    name: 'Password',
    title: msg('Password'),
    path: 'settings/password',
    roles: ROLES,
    load: () => import('../screens/settings/Password'),
  },
  {
    name: 'Authenticator',
    title: msg('Authenticator app'),
    path: 'settings/authenticator',
    roles: STAFF_ROLES,
    load: () => import('../screens/settings/Authenticator'),
  },
  {
    name: 'Devices',
    title: msg('Signed-in devices'),
    path: 'settings/devices',
    roles: ROLES,
    load: () => import('../screens/settings/Devices'),
  },
  {
    name: 'DeleteAccount',
    title: msg('Delete account'),
    path: 'settings/delete',
    roles: ROLES,
    load: () => import('../screens/settings/DeleteAccount'),
  },
  {
    name: 'YourData',
    title: msg('Your data'),
    path: 'settings/data',
    roles: ['guardian'],
    load: () => import('../screens/settings/YourData'),
  },
  {
    name: 'ChartOpenings',
    title: msg('Who opened the chart'),
    path: 'settings/data/:childId',
    roles: ['guardian'],
    load: () => import('../screens/settings/ChartOpenings'),
  },
  {
    name: 'ChildPage',
    title: msg('Your child'),
    path: 'children/:childId',
    roles: ['guardian'],
    load: () => import('../screens/children/ChildPage'),
  },
  {
    name: 'ChildProfile',
    title: msg('Child profile'),
    path: 'child/:childId?',
    roles: ['guardian'],
    load: () => import('../screens/children/ChildProfile'),
  },

  // Guardians and the register
  {
    name: 'WhoHasAccess',
    title: msg('Who has access'),
    path: 'children/:childId/access',
    roles: CARE_ROLES,
    load: () => import('../screens/guardians/WhoHasAccess'),
  },
  {
    name: 'AcceptInvitation',
    title: msg('Accept an invitation'),
    path: 'invitation',
    roles: ['guardian'],
    load: () => import('../screens/guardians/AcceptInvitation'),
  },
  {
    name: 'Duplicates',
    title: msg('Possible duplicates'),
    path: 'doubles',
    roles: ['staff'],
    load: () => import('../screens/desk/Duplicates'),
  },
  {
    name: 'ImportFamilies',
    title: msg('Import families'),
    path: 'import',
    roles: ['staff'],
    load: () => import('../screens/desk/ImportFamilies'),
  },
  {
    name: 'Approvals',
    title: msg('Approvals'),
    path: 'approvals',
    roles: ['admin'],
    load: () => import('../screens/admin/Approvals'),
  },

  // Appointments
  {
    name: 'BookAppointment',
    title: msg('Book a visit'),
    path: 'book',
    roles: ['guardian', 'staff'],
    load: () => import('../screens/booking/BookAppointment'),
  },
  {
    name: 'AppointmentDetail',
    title: msg('Appointment'),
    path: 'appointments/:appointmentId',
    roles: CARE_ROLES,
    load: () => import('../screens/appointments/AppointmentDetail'),
  },
  {
    name: 'ClinicNumbers',
    title: msg('Clinic numbers'),
    path: 'numbers',
    roles: ['staff', 'admin'],
    load: () => import('../screens/numbers/ClinicNumbers'),
  },

  // Records
  {
    name: 'RecordDetail',
    title: msg('Record'),
    path: 'records/:recordId',
    roles: ['guardian', 'doctor'],
    load: () => import('../screens/records/RecordDetail'),
  },
  {
    name: 'UploadRecord',
    title: msg('Upload'),
    path: 'upload/:childId',
    roles: ['guardian'],
    load: () => import('../screens/records/UploadRecord'),
  },
  {
    name: 'NoteEditor',
    title: msg('Add note'),
    path: 'patients/:childId/note',
    roles: ['doctor'],
    load: () => import('../screens/patients/NoteEditor'),
  },
  {
    name: 'PatientChart',
    title: msg('Patient chart'),
    path: 'patients/:childId',
    roles: ['doctor'],
    load: () => import('../screens/patients/PatientChart'),
  },

  // Messages
  {
    name: 'Conversation',
    title: msg('Conversation'),
    path: 'conversation/:conversationId?',
    roles: CARE_ROLES,
    load: () => import('../screens/messages/Conversation'),
  },
  {
    name: 'NewMessage',
    title: msg('New message'),
    path: 'new-message',
    roles: CARE_ROLES,
    load: () => import('../screens/messages/NewMessage'),
  },

  // Calls
  {
    name: 'Call',
    title: msg('Call'),
    path: 'call/:appointmentId',
    roles: ['guardian', 'doctor'],
    load: () => import('../screens/calls/Call'),
  },
];
