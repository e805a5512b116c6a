import { MINUTE } from '../../../../rules/calendar.js';
import { t } from '../../utils/i18n';
import { useSocketStatus } from '../useConnection';
import { useNow } from '../useNow';

function howLongAgo(age) {
  const minutes = Math.floor(age / MINUTE);
  if (minutes < 1) return 'under a minute ago';
  return minutes < 120 ? `${minutes} min ago` : `${Math.floor(minutes / 60)} hours ago`;
}

export const stalenessText = ({ dataUpdatedAt }) =>
  `Not live. Updated ${howLongAgo(Date.now() - dataUpdatedAt)}`;

// Whether a query's data is being updated live and, if not, how old it is.
export function useFreshness({ dataUpdatedAt, isFetching, isError }) {
  useNow();
  const age = Date.now() - dataUpdatedAt;
  const isCatchingUp = isError || (isFetching && age > MINUTE);
  const isLive = useSocketStatus() === 'ready' && !isCatchingUp;
  return { isLive, label: isLive ? t('Live') : stalenessText({ dataUpdatedAt }) };
}
