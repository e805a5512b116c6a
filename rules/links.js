// The web app's addresses that notices and mail lead to. They carry ids and nothing else.
export const links = {
  home: () => '/app/home',
  signIn: () => '/app/sign-in',
  access: childId => `/app/children/${childId}/access`,
  appointment: id => `/app/appointments/${id}`,
  conversation: id => `/app/conversation/${id}`,
  record: id => `/app/records/${id}`,
};
