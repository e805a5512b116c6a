import escapeHtml from 'escape-html';
import { renderSVG } from 'uqr';
import { addFollowLink, endFollowLinks } from '../../services/follow';
import { printHtml } from '../../services/print';
import { shareText, sharingMethod } from '../../services/shareText';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

// Both are run with the visits.
export const useAddFollowLink = () => useAction(addFollowLink);
export const useEndFollowLinks = onSuccess => useAction(endFollowLinks, { onSuccess });

const slipOf = ({ url, slip }, clinic) => `
  <meta charset=utf-8>
  <body style="font-family: sans-serif; text-align: center">
    <h2>${escapeHtml(clinic.name)}</h2>
    <div style="width: 6cm; margin: auto">${renderSVG(url, { border: 4 })}</div>
    ${slip.map(line => `<p>${escapeHtml(line)}</p>`).join('')}
  </body>`;

const sayFailed = () =>
  toast(t('That did not work. Scan the code, or copy the link under it.'), { tone: 'bad' });

export function useHandOut(link, clinic) {
  const method = sharingMethod();
  const sayShared = () => method === 'copy' && toast(t('The link is copied.'));
  return {
    method,
    share: () => shareText(link.url).then(sayShared, sayFailed),
    print: () => printHtml(slipOf(link, clinic)).catch(sayFailed),
  };
}
