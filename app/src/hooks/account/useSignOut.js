import { confirm } from '../../components/common/confirm';
import { useSession } from '../../context/SessionContext';
import { readDrafts } from '../../services/messages/drafts';
import { readNoteDrafts } from '../../services/noteDrafts';
import { t } from '../../utils/i18n';
import { useUnsentCount } from '../messages/useUnsent';

// About the most costly of the losses, if there is any.
function warningFor({ notes, messages, drafts }) {
  if (notes.length > 0) {
    const child = notes.length === 1 && notes[0].childName;
    return {
      title: child
        ? t('Your note about {{child}} is not saved yet', { child })
        : t('{{count}} notes are not saved yet', {
            count: notes.length,
            defaultValue_one: '1 note is not saved yet',
          }),
      message: t('If you sign out, anything not saved or sent will be erased from this device.'),
    };
  }
  const count = messages + Object.keys(drafts).length;
  if (count === 0) return null;
  return {
    title: t('{{count}} messages are not sent yet', {
      count,
      defaultValue_one: '1 message is not sent yet',
    }),
    message: t(
      'If you sign out, unsent messages will be erased from this device and will never arrive.',
    ),
  };
}

const askToSignOut = warning =>
  confirm({
    ...warning,
    confirmLabel: t('Sign out anyway'),
    cancelLabel: t('Stay signed in'),
    danger: true,
  });

// Signs out, after a warning if this device holds the only copy of something.
export function useSignOut() {
  const { signOut, store } = useSession();
  const messages = useUnsentCount();
  return async () => {
    const [notes, drafts] = await Promise.all([readNoteDrafts(store), readDrafts(store)]);
    const warning = warningFor({ notes, messages, drafts });
    if (!warning || (await askToSignOut(warning))) signOut();
  };
}
