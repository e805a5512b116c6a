import Bowser from 'bowser';
import { msg } from '../../rules/text.js';

// The phone app's requests carry the name of the platform's HTTP library, not of a browser.
export function deviceName(userAgent) {
  if (/^okhttp\//.test(userAgent)) return msg('Android app');
  if (/ CFNetwork\//.test(userAgent)) return msg('iPhone or iPad app');
  const { browser, os } = Bowser.parse(userAgent || 'unknown');
  if (!browser.name || !os.name) return msg('Unknown device');
  return msg('{{browser}} on {{system}}', { browser: browser.name, system: os.name });
}
