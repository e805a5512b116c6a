import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { reportShown, wasShown } from '../../services/notices/notices';
import * as system from '../../services/notices/systemNotifications';
import { currentToken } from '../../services/session';
import { conversationInView } from '../../utils/conversationInView';
import { t } from '../../utils/i18n';
import { displayOf } from '../../utils/noticeDisplay';
import { dismissToast, toast, toasts } from '../../utils/toast';
import { tagOf } from '../../utils/appointmentAlerts';
import { isInForeground, useAppInView } from '../useInView';
import { useStableCallback } from '../useStableCallback';
import { useNoticeArrivals } from './useNoticeArrivals';
import { useDismissNotice, useOpenNotice } from './useNotices';

// Time for a banner or a card to show a notice, which then needs no toast.
const DRAWN_WITHIN_MS = 300;

// How many unseen notices wait while the app is out of view, for the browser's title.
export const useMissedCount = create(() => 0);

const isThreadInView = ({ conversationId }) =>
  Boolean(conversationId) && conversationInView.getState().id === conversationId;

// A record that is opened by any way needs its notice no more.
function useDismissOpenedRecord(notices) {
  const navigation = useNavigation();
  const { run } = useDismissNotice({ onError: null });
  const [recordId, setRecordId] = useState();
  const noticeId = recordId && notices?.find(notice => notice.recordId === recordId)?.id;

  useEffect(
    () =>
      navigation.addListener('state', () =>
        setRecordId(navigation.getCurrentRoute()?.params?.recordId),
      ),
    [navigation],
  );
  useEffect(() => {
    if (noticeId) run(noticeId);
  }, [noticeId, run]);
}

// Draws attention to each new notice: in the app while that is in view, else through the system.
export function useNotifier() {
  const toggles = useSession().user.notifications;
  const isInView = useAppInView();
  const open = useOpenNotice();
  const isWanted = notice => toggles?.[notice.toggle] !== false;

  const notices = useNoticeArrivals(notice => {
    if (!isWanted(notice)) return;
    // Android pauses timers in the background, so the last render may be from before it.
    if (isInView && isInForeground()) setTimeout(toastUnlessShown, DRAWN_WITHIN_MS, notice);
    else system.showNotification(notice, tagOf(notice));
  });
  useDismissOpenedRecord(notices);

  const toastUnlessShown = useStableCallback(notice => {
    const isOutdated = !currentToken() || notices?.every(({ id }) => id !== notice.id);
    if (isOutdated || wasShown(notice) || isThreadInView(notice)) return;
    toast(`${notice.title}. ${notice.text}`, {
      tone: displayOf(notice).tone,
      action: { label: t('Open'), onPress: () => open(notice) },
      onShown: () => reportShown(notice),
      noticeId: notice.id,
    });
  });

  // A toast goes with its notice, as when its message has been read.
  useEffect(() => {
    const noticeId = toasts.getState().current?.noticeId;
    if (noticeId && notices?.every(({ id }) => id !== noticeId)) dismissToast();
  }, [notices]);

  const onTap = useStableCallback(({ noticeId, path }) =>
    open(notices?.find(({ id }) => id === noticeId) ?? { path }),
  );
  useEffect(() => system.onNotificationTap(onTap), [onTap]);

  useEffect(() => {
    if (notices) system.keepNotificationsOf(notices.filter(one => !one.seen).map(one => one.id));
  }, [notices]);

  const missed = isInView ? 0 : (notices ?? []).filter(one => !one.seen && isWanted(one)).length;
  useEffect(() => {
    useMissedCount.setState(missed, true);
    return () => useMissedCount.setState(0, true);
  }, [missed]);
}
