import { DAY, HOUR, MINUTE } from '../../../../rules/calendar.js';
import { PDF } from '../../../../rules/files.js';
import { t } from '../../utils/i18n';
import { isCovering, lastDayOfLeave, leaveOf, needsName } from '../../utils/threadLabels';

const aPhoto = () => ({ name: t('Photo'), icon: 'photo-camera' });
const aPdf = () => ({ name: t('PDF'), icon: 'picture-as-pdf' });

const kindOf = file => file && (file.mime === PDF ? aPdf() : aPhoto());

function senderOf(thread, user) {
  const { senderId, senderName } = thread.lastMessage;
  if (senderId === user.id) return t('You');
  return needsName({ senderId }, thread, user) ? senderName : null;
}

// The second line of a thread in the list: what is unsent, else the draft, else the latest words.
export function previewOf(thread, user) {
  const { waiting, draft, lastMessage } = thread;
  if (waiting.length > 0) {
    const stuck = waiting.find(entry => entry.state !== 'sending');
    const { body, file } = stuck ?? waiting.at(-1);
    const state = stuck
      ? { prefix: t('Not sent'), color: 'text-bad' }
      : { prefix: t('Sending'), color: 'text-caution' };
    return { ...state, text: body, file: kindOf(file) };
  }
  if (draft?.files.length > 0 || draft?.text.trim()) {
    return {
      prefix: t('Draft'),
      color: 'text-link',
      text: draft.text.trim(),
      file: kindOf(draft.files[0]),
    };
  }
  const { preview, hasImage, hasPdf } = lastMessage;
  const file = (hasImage && aPhoto()) || (hasPdf && aPdf()) || null;
  return { prefix: senderOf(thread, user), color: 'text-quiet', text: preview, file };
}

function waitingLabel(ms) {
  if (ms < HOUR)
    return t('Waiting {{minutes}} min', { minutes: Math.max(1, Math.floor(ms / MINUTE)) });
  if (ms < 2 * DAY) return t('Waiting {{hours}} h', { hours: Math.floor(ms / HOUR) });
  return t('Waiting {{count}} days', {
    count: Math.floor(ms / DAY),
    defaultValue_one: 'Waiting 1 day',
  });
}

function statusesForFamily(thread, now) {
  if (thread.open === false) {
    return thread.waitingSince
      ? [{ label: t('Not answered: this doctor has left'), tone: 'bad' }]
      : [{ label: t('This doctor has left'), tone: 'quiet' }];
  }
  const leave = leaveOf(thread, now);
  return leave
    ? [{ label: t('Away through {{date}}', { date: lastDayOfLeave(leave) }), tone: 'note' }]
    : [];
}

// The pills under a thread in the list.
export function statusesOf(thread, user, now) {
  if (user.role === 'guardian') return statusesForFamily(thread, now);
  const { waitingSince, doctor } = thread;
  return [
    waitingSince && {
      label: waitingLabel(now - Date.parse(waitingSince)),
      tone: 'caution',
    },
    isCovering(thread, user) && {
      label: t('For {{doctor}}', { doctor: doctor.fullName }),
      tone: 'note',
    },
  ].filter(Boolean);
}
