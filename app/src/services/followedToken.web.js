import { links } from '../../../rules/links.js';

const isFollowPage = `${location.pathname}#` === links.follow('');

// The token of the link that opened this page, or null on any other page. It stays in the address,
// so that a reload keeps it.
export const followedToken = isFollowPage ? /^#?([\w-]*)/.exec(location.hash)[1] : null;

// A browser does not load the page again for a second link that differs only in its token.
if (isFollowPage) addEventListener('hashchange', () => location.reload());
