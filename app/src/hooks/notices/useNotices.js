import { StackActions, useLinkBuilder, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { HOUR, MINUTE } from '../../../../rules/calendar.js';
import { useSession } from '../../context/SessionContext';
import { dismissNotice, fetchNotices } from '../../services/notices/notices';
import { queryKeys } from '../../services/queryKeys';
import { displayOf } from '../../utils/noticeDisplay';
import { useTodaysVisits } from '../appointments/useTodaysVisits';
import { useAction } from '../useAction';
import { useSocketStatus } from '../useConnection';

// A saved copy must not say "It's your turn" long after. Without a connection nobody can say that
// the turn is over.
const TURN_HOLDS = { live: 6 * HOUR, offline: 15 * MINUTE };

// `useNotifier` fetches them, and every other user only reads.
export const useNoticeQuery = ({ enabled = false } = {}) =>
  useQuery({ queryKey: queryKeys.notices, queryFn: fetchNotices, enabled });

const useNotices = () => useNoticeQuery().data ?? [];

// The newest about each visit's turn.
export function useTurnNotices() {
  const turns = useNotices().filter(notice => displayOf(notice).banner);
  return turns.filter(
    notice => notice === turns.find(({ appointmentId }) => appointmentId === notice.appointmentId),
  );
}

export function useTurnHolds({ createdAt }, now) {
  const isLive = useSocketStatus() === 'ready';
  return now - Date.parse(createdAt) < (isLive ? TURN_HOLDS.live : TURN_HOLDS.offline);
}

// The notices that a card on Home says already.
export function useNoticesOnCards() {
  const ids = useTodaysVisits().map(({ id }) => id);
  return useNotices().filter(
    notice => displayOf(notice).onCard && ids.includes(notice.appointmentId),
  );
}

// The notices for the first tab. Staff have too many messages for that, and an inbox for them.
export function useListedNotices() {
  const isFamily = useSession().user.role === 'guardian';
  const onCards = useNoticesOnCards();
  const listed = useNotices().filter(
    notice =>
      !displayOf(notice).banner &&
      !onCards.includes(notice) &&
      (isFamily || notice.kind !== 'message'),
  );
  const isFirst = notice => displayOf(notice).first;
  return [...listed.filter(isFirst), ...listed.filter(notice => !isFirst(notice))];
}

// Messages are counted on their own tab.
export const useNoticeCount = () =>
  useListedNotices().filter(({ kind }) => kind !== 'message').length;

export const useDismissNotice = options =>
  useAction(dismissNotice, { invalidates: [queryKeys.notices], ...options });

// Gives a function that opens a notice's screen. Offline, the notice simply stays.
export function useOpenNotice() {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  const dismiss = useDismissNotice({ onError: null });

  return notice => {
    const { name, params } = buildAction(notice.path).payload;
    navigation.dispatch((name === 'Tabs' ? StackActions.popTo : StackActions.push)(name, params));
    if (notice.id && !displayOf(notice).lasting) dismiss.run(notice.id);
  };
}
