import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDismissNotice, useListedNotices, useOpenNotice } from '../../hooks/notices/useNotices';
import { useReportShown } from '../../hooks/notices/useReportShown';
import { tones } from '../../theme/tones';
import { t } from '../../utils/i18n';
import { displayOf } from '../../utils/noticeDisplay';
import { Button, Icon, IconButton, Text, Touchable } from '../common';
import { TakeOfferButton } from './TakeOfferButton';

function NoticeCard({ notice }) {
  const view = useRef(null);
  const open = useOpenNotice();
  const dismiss = useDismissNotice();
  const { icon, tone } = displayOf(notice);
  const { background, text, color } = tones[tone];
  useReportShown(notice, view);

  return (
    <View ref={view} collapsable={false} role="status" className={`rounded-2xl ${background}`}>
      <View className="flex-row items-start">
        <Touchable onPress={() => open(notice)} className="flex-1 flex-row gap-2.5 py-3 pl-4">
          <Icon name={icon} color={color} />
          <View className="flex-1 gap-0.5">
            <Text variant="label" className={text}>
              {notice.title}
            </Text>
            {notice.text ? <Text className={`text-sm ${text}`}>{notice.text}</Text> : null}
          </View>
        </Touchable>
        <IconButton
          icon="close"
          label={t('Dismiss: {{title}}', { title: notice.title })}
          color={color}
          onPress={() => dismiss.run(notice.id)}
        />
      </View>
      {notice.offer ? <TakeOfferButton notice={notice} className="mb-3 ml-11 self-start" /> : null}
    </View>
  );
}

// Shown whatever the toggles say, so that no family comes to a cancelled appointment.
export function NoticeCards({ notices: chosen, shownAtFirst = 2 }) {
  const all = useListedNotices();
  const notices = chosen ?? all;
  const [showsAll, setShowsAll] = useState(false);
  if (notices.length === 0) return null;
  const moreCount = notices.length - shownAtFirst;
  const showMore =
    shownAtFirst === 0
      ? t('Show {{count}} notices', { count: moreCount, defaultValue_one: 'Show 1 notice' })
      : t('Show {{count}} more', { count: moreCount, defaultValue_one: 'Show 1 more' });

  return (
    <View className="gap-2">
      {(showsAll ? notices : notices.slice(0, shownAtFirst)).map(notice => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      {moreCount > 0 ? (
        <Button
          variant="link"
          label={showsAll ? t('Show fewer') : showMore}
          aria-expanded={showsAll}
          onPress={() => setShowsAll(!showsAll)}
          className="-my-1 self-center"
        />
      ) : null}
    </View>
  );
}
