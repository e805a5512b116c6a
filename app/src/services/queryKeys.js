import { TOPICS } from '../../../rules/topics.js';

const { account, appointments, children, conversations, doctors, notices, queue, records, slots } =
  TOPICS;

// Every React Query key. Invalidating a key also invalidates the keys that start with it, and a
// `stale` frame names keys by their root from TOPICS. The cache is saved on devices under these
// values, so changing one discards what users have offline.
export const queryKeys = {
  account: {
    all: [account],
    devices: [account, 'devices'],
  },
  approvals: [TOPICS.approvals],
  appointments: {
    all: [appointments],
    list: filters => [appointments, 'list', filters],
    notesDue: [appointments, 'notesDue'],
    dayBook: date => [appointments, 'dayBook', date],
    detail: appointmentId => [appointments, appointmentId],
  },
  callsToMake: [TOPICS.callsToMake],
  children: {
    all: [children],
    ofGuardian: guardianId => [children, 'of', guardianId ?? 'me'],
    detail: childId => [children, childId],
    access: childId => [children, childId, 'access'],
    chartOpenings: childId => [children, childId, 'chart-openings'],
    listHistory: childId => [children, childId, 'list-history'],
    patients: search => [children, 'patients', search],
    recipients: [children, 'recipients'],
  },
  clinics: ['clinics'],
  conversations: {
    all: [conversations],
    inbox: [conversations, 'inbox'],
    list: filters => [conversations, 'inbox', filters],
    unreadCount: [conversations, 'inbox', 'unread'],
    needsReplyCount: [conversations, 'inbox', 'needs-reply'],
    destinations: conversationId => [conversations, 'destinations', conversationId],
    details: [conversations, 'parties'],
    detail: idOrThreadKey => [conversations, 'parties', idOrThreadKey],
  },
  diagnoses: search => ['diagnoses', search],
  doctors: {
    all: [doctors],
    matching: filters => [doctors, 'matching', filters],
    closures: clinicId => [doctors, 'closures', clinicId],
    hours: doctorId => [doctors, doctorId, 'hours'],
    blockedDates: doctorId => [doctors, doctorId, 'blocked-dates'],
  },
  files: {
    all: ['files'],
    stored: (fileKey, thumb) => ['files', fileKey, thumb],
    local: location => ['files', location],
  },
  followUps: {
    all: [TOPICS.followUps],
    ofChild: childId => [TOPICS.followUps, childId],
    overdue: [TOPICS.followUps, 'overdue'],
  },
  guardians: {
    all: ['guardians'],
    search: search => ['guardians', 'search', search],
    detail: guardianId => ['guardians', guardianId],
    duplicates: ['guardians', 'duplicates'],
    uninvited: ['guardians', 'uninvited'],
    mailing: ['guardians', 'mailing'],
  },
  comparison: childIds => ['comparison', ...childIds],
  importPreview: request => ['import-preview', request],
  invitations: [TOPICS.invitations],
  languages: ['languages'],
  mailStatus: ['mail-status'],
  messages: {
    all: [TOPICS.messages],
    history: conversationId => [TOPICS.messages, conversationId],
  },
  notices: [notices],
  numbers: (clinicId, range) => ['numbers', clinicId, range],
  practice: ['practice'],
  practiceSettings: ['practice', 'settings'],
  problems: ['problems'],
  queue: {
    all: [queue],
    desk: [queue, 'desk'],
    ofDoctor: doctorId => [queue, doctorId],
  },
  records: {
    all: [records],
    ofChild: childId => [records, childId],
    list: (childId, kind) => [records, childId, kind ?? 'all'],
    savedFiles: childId => [records, childId, 'saved-files'],
    detail: recordId => [records, recordId],
    versions: recordId => [records, recordId, 'versions'],
  },
  slots: {
    all: [slots],
    first: search => [slots, 'first', search],
    days: (doctorId, search) => [slots, doctorId, 'days', search],
    onDate: (doctorId, date, search) => [slots, doctorId, date, search],
    everyDay: (doctorId, search) => [slots, doctorId, 'everyDay', search],
  },
  staff: {
    all: ['staff'],
    byEmail: email => ['staff', email],
  },
};
