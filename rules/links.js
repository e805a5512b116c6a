// The web app's addresses that notices and mail lead to. Their paths carry ids and nothing else.
export const links = {
  home: () => '/app/home',
  desk: () => '/app/desk',
  signIn: () => '/app/sign-in',
  access: childId => `/app/children/${childId}/access`,
  appointment: id => `/app/appointments/${id}`,
  child: id => `/app/children/${id}`,
  bookFollowUp: ({ childId, doctorId, followUpId }) =>
    `/app/book?childId=${childId}${doctorId ? `&doctorId=${doctorId}` : ''}&followUpId=${followUpId}`,
  conversation: id => `/app/conversation/${id}`,
  // A browser sends no fragment to any server, so the code is in no log.
  invitation: code => `/app/invitation#${code}`,
  follow: token => `/app/follow#${token}`,
  record: id => `/app/records/${id}`,
  records: childId => `/app/records?childId=${childId}`,
};

export const codeInLink = url => /app\/invitation#([\w-]{1,40})/.exec(url)?.[1];
