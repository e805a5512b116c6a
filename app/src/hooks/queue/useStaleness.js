import { MINUTE } from '../../../../rules/calendar.js';
import { t } from '../../utils/i18n';
import { useSocketStatus } from '../useConnection';
import { useNow } from '../useNow';

export function stalenessText({ dataUpdatedAt }) {
  const minutes = Math.floor((Date.now() - dataUpdatedAt) / MINUTE);
  if (minutes < 1) return t('Not live. Updated under a minute ago');
  return minutes < 120
    ? t('Not live. Updated {{minutes}} min ago', { minutes })
    : t('Not live. Updated {{hours}} hours ago', { hours: Math.floor(minutes / 60) });
}

// How old a query's data is, in words, or null while it is being updated live.
export function useStaleness({ dataUpdatedAt, isFetching, isError }) {
  useNow();
  const age = Date.now() - dataUpdatedAt;
  const isCatchingUp = isError || (isFetching && age > MINUTE);
  const isLive = useSocketStatus() === 'ready' && !isCatchingUp;
  return isLive ? null : stalenessText({ dataUpdatedAt });
}
