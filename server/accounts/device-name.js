import Bowser from 'bowser';

// The phone app's requests carry the name of the platform's HTTP library, not of a browser.
export function deviceName(userAgent) {
  if (/^okhttp\//.test(userAgent)) return 'Android app';
  if (/ CFNetwork\//.test(userAgent)) return 'iPhone or iPad app';
  const { browser, os } = Bowser.parse(userAgent || 'unknown');
  return browser.name && os.name ? `${browser.name} on ${os.name}` : 'Unknown device';
}
