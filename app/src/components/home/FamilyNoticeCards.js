import { useListedNotices, useNoticesOnCards } from '../../hooks/notices/useNotices';
import { useReportShown } from '../../hooks/notices/useReportShown';
import { displayOf } from '../../utils/noticeDisplay';
import { NoticeCards } from '../notices/NoticeCards';

function SaidByCard({ notice }) {
  useReportShown(notice);
  return null;
}

const isPressing = notice => Boolean(displayOf(notice).first);

// On the day of a visit, only a change of plan goes above its card.
export function NoticesAbove({ isVisitDay }) {
  const notices = useListedNotices();
  const onCards = useNoticesOnCards();
  if (!isVisitDay) return <NoticeCards />;
  return (
    <>
      <NoticeCards notices={notices.filter(isPressing)} shownAtFirst={1} />
      {onCards.map(notice => (
        <SaidByCard key={notice.id} notice={notice} />
      ))}
    </>
  );
}

// The others wait under the children, one tap away.
export const NoticesBelow = () => (
  <NoticeCards
    notices={useListedNotices().filter(notice => !isPressing(notice))}
    shownAtFirst={0}
  />
);
