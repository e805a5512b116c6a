// The code of an invitation whose link opened the app. It waits here through signing in or up.
import { createStore } from 'zustand/vanilla';
import { codeInLink } from '../../../rules/links.js';
import { keptCode, keepCode, watchLinks } from './invitationLinks';

// `isAccepted` says that signing in has accepted it already.
export const linkedInvitation = createStore(() => ({ code: keptCode(), isAccepted: false }));

export function setLinkedCode(code, { isAccepted = false } = {}) {
  keepCode(code);
  linkedInvitation.setState({ code, isAccepted });
}

watchLinks(url => {
  const code = codeInLink(url);
  if (code) setLinkedCode(code);
});
