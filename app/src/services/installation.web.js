import { createStore } from 'zustand/vanilla';

// `way` is how this browser puts the app on the home screen: 'prompt', which comes with
// `install()`, or 'share' on an iPhone or iPad. It is null once there, and where there is no way.
export const installation = createStore(() => ({ way: null }));

export function watchInstallation() {
  // Only Apple's browsers have `standalone`, and they have no prompt.
  if (navigator.standalone === false && navigator.maxTouchPoints > 0) {
    installation.setState({ way: 'share' });
  }
  window.addEventListener('beforeinstallprompt', offer => {
    // Keeps back the browser's own bar, which would cover the tabs.
    offer.preventDefault();
    installation.setState({ way: 'prompt', install: () => offer.prompt() });
  });
  window.addEventListener('appinstalled', () => installation.setState({ way: null }));
}
