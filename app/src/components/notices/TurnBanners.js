import { useNavigationState, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { tripOf } from '../../../../rules/trips.js';
import { useTodaysVisits } from '../../hooks/appointments/useTodaysVisits';
import { useOpenNotice, useTurnHolds, useTurnNotices } from '../../hooks/notices/useNotices';
import { useReportShown } from '../../hooks/notices/useReportShown';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { tones } from '../../theme/tones';
import { displayOf } from '../../utils/noticeDisplay';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

// The dock does not scroll, so its text grows only so far.
const cappedText = 'web:text-[length:min(0.875rem,5vw)] web:leading-snug';

// Whether the open screen has a card that says the same. "Time to come in" is on the page of each of
// a trip's visits.
function useIsOnCard({ kind, appointmentId }) {
  const { name, params } = useRoute();
  const todays = useTodaysVisits();
  const visit = todays.find(({ id }) => id === appointmentId);
  if (name === 'Home') return Boolean(visit);
  const ids =
    kind === 'come_in' && visit ? tripOf(visit, todays).map(({ id }) => id) : [appointmentId];
  return name === 'AppointmentDetail' && ids.includes(params.appointmentId);
}

const isInItsCall = ({ routes }, { appointmentId }) =>
  routes.some(({ name, params }) => name === 'Call' && params.appointmentId === appointmentId);

function Banner({ notice }) {
  const open = useOpenNotice();
  const isOnCard = useIsOnCard(notice);
  const isSaid = useNavigationState(state => isInItsCall(state, notice)) || isOnCard;
  const { icon, tone } = displayOf(notice);
  const { background, text, color } = tones[tone];
  useReportShown(notice);
  useAnnouncement(notice.seen ? null : `${notice.title}. ${notice.text}`);
  if (isSaid) return null;

  return (
    <View role="alert">
      <Touchable
        onPress={() => open(notice)}
        className={`flex-row items-center gap-3 border-t border-line px-5 py-2.5 ${background}`}>
        <Icon name={icon} size={24} color={color} />
        <View className="flex-1">
          <Text variant="label" maxFontSizeMultiplier={1.4} className={`${cappedText} ${text}`}>
            {notice.title}
          </Text>
          <Text maxFontSizeMultiplier={1.4} className={`text-sm ${cappedText} ${text}`}>
            {notice.text}
          </Text>
        </View>
        <Icon name="chevron-right" size={24} color={color} />
      </Touchable>
    </View>
  );
}

const BannerWhileTrue = ({ notice }) =>
  useTurnHolds(notice, useNow(60_000)) ? <Banner notice={notice} /> : null;

// A family's turn, on every screen and whatever the toggles say.
export const TurnBanners = () =>
  useTurnNotices().map(notice => <BannerWhileTrue key={notice.id} notice={notice} />);
