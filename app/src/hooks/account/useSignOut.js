import { confirm } from '../../components/common/confirm';
import { useSession } from '../../context/SessionContext';
import { readDrafts } from '../../services/messages/drafts';
import { readNoteDrafts } from '../../services/noteDrafts';
import { t } from '../../utils/i18n';
import { useUnsentCount } from '../messages/useUnsent';

const ERASES_UNSENT =
  'Signing out erases what is unsent from this device, and it will never arrive.';
const ERASES_UNSAVED = 'Signing out erases what is unsaved or unsent from this device.';

// About the most costly of the losses, if there is any.
function warningFor({ notes, messages, drafts }) {
  if (notes.length > 0) {
    const [{ childName }] = notes;
    const one = childName
      ? t('Your note about {{child}} is not saved yet', { child: childName })
      : '1 note is not saved yet';
    const title = notes.length === 1 ? one : `${notes.length} notes are not saved yet`;
    return { title, message: ERASES_UNSAVED };
  }
  const count = messages + Object.keys(drafts).length;
  const title = count === 1 ? '1 message is not sent yet' : `${count} messages are not sent yet`;
  return count > 0 && { title, message: ERASES_UNSENT };
}

const CHOICES = { confirmLabel: 'Sign out anyway', cancelLabel: 'Stay signed in', danger: true };

// Signs out, after a warning if this device holds the only copy of something.
export function useSignOut() {
  const { signOut, store } = useSession();
  const messages = useUnsentCount();
  return async () => {
    const [notes, drafts] = await Promise.all([readNoteDrafts(store), readDrafts(store)]);
    const warning = warningFor({ notes, messages, drafts });
    if (!warning || (await confirm({ ...warning, ...CHOICES }))) signOut();
  };
}
