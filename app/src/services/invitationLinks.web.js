import { followedToken } from './followedToken';

const KEY = 'invitation';

export function watchLinks(onLink) {
  function read() {
    if (!location.hash || followedToken !== null) return;
    onLink(location.href);
    history.replaceState(history.state, '', location.pathname + location.search);
  }
  read();
  addEventListener('hashchange', read);
}

// A phone's browser may reload the page while the user fetches a sign-in code from their mail.
export const keptCode = () => sessionStorage.getItem(KEY);

export const keepCode = code =>
  code ? sessionStorage.setItem(KEY, code) : sessionStorage.removeItem(KEY);
