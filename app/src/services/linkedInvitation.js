// The code of an invitation whose link opened the app. It waits here through signing in or up.
import { createStore } from 'zustand/vanilla';
import { codeInLink } from '../../../rules/links.js';
import { keptCode, keepCode, watchLinks } from './invitationLinks';

export const linkedInvitation = createStore(() => ({ code: keptCode() }));

export function setLinkedCode(code) {
  keepCode(code);
  linkedInvitation.setState({ code });
}

watchLinks(url => {
  const code = codeInLink(url);
  if (code) setLinkedCode(code);
});
