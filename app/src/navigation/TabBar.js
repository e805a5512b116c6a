import { View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/common';
import { useNeedsReplyCount, useUnreadCount } from '../hooks/messages/useInbox';
import { useStuckMessages } from '../hooks/messages/useUnsent';
import { useNoticeCount } from '../hooks/notices/useNotices';
import { useLanguage } from '../hooks/useLanguage';
import { t } from '../utils/i18n';

const useNoticeBadge = () => ({ unread: useNoticeCount() });
// For a doctor or the desk, a thread that was read and not answered keeps its place on the badge.
const useMessagesBadge = () => ({
  unread: useUnreadCount(),
  toAnswer: useNeedsReplyCount(),
  notSent: useStuckMessages().length,
});

const badges = { Home: useNoticeBadge, Queue: useNoticeBadge, Messages: useMessagesBadge };
const useNoBadge = () => ({});

// Along the bottom of a phone, and a rail at desk width.
export function TabBar({ tabs, rail, state, navigation, insets }) {
  useLanguage();
  return (
    <View
      role="navigation"
      className={`border-line bg-card ${rail ? 'border-r' : 'border-t'}`}
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        ...(rail ? { paddingTop: insets.top } : { paddingRight: insets.right }),
      }}>
      <View role="tablist" className={rail ? 'w-52 gap-1 p-3' : 'flex-row px-1'}>
        {tabs.map((tab, index) => (
          <Tab
            key={tab.name}
            {...tab}
            rail={rail}
            chosen={index === state.index}
            onPress={() => navigation.navigate(tab.name, state.routes[index].params)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({ name, title, icon, rail, chosen, onPress }) {
  const useBadge = badges[name] ?? useNoBadge;
  const { unread = 0, toAnswer = 0, notSent = 0 } = useBadge();
  const spoken = [
    t(title),
    unread && t('{{count}} unread', { count: unread, defaultValue_one: '1 unread' }),
    toAnswer && t('{{count}} to answer', { count: toAnswer, defaultValue_one: '1 to answer' }),
    notSent && t('{{count}} not sent', { count: notSent, defaultValue_one: '1 not sent' }),
  ];
  const box = rail
    ? `min-h-12 flex-row gap-3 rounded-lg px-3 ${chosen ? 'bg-brand-tint' : ''}`
    : 'min-h-14 shrink grow justify-center gap-0.5 px-1 py-1.5';

  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      className={`items-center ${box}`}>
      <Icon name={icon} size={24} color={chosen ? 'link' : 'quiet'} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className={`font-semibold ${rail ? 'flex-1 text-sm' : 'text-xs web:text-[length:min(0.75rem,3.75vw)] web:leading-snug'} ${chosen ? 'text-link' : 'text-quiet'}`}>
        {t(title)}
      </Text>
      <CountBadge
        count={notSent ? '!' : toAnswer || unread}
        className={rail ? '' : 'absolute left-1/2 top-0.5 ml-1'}
      />
    </Touchable>
  );
}
