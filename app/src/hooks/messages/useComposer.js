import { useState } from 'react';
import { useStore } from 'zustand';
import { MAX_MESSAGE_LENGTH } from '../../../../rules/limits.js';
import { threadKey } from '../../../../rules/messages.js';
import { useSession } from '../../context/SessionContext';
import { saveDraft } from '../../services/messages/drafts';
import { unsent } from '../../services/messages/unsent';
import { useLeaveGuard } from '../useLeaveGuard';

const NOT_SAVED = 'This device could not save the message. Free some space and send it again.';

export function useComposer(conversation) {
  const { store } = useSession();
  const thread = threadKey(conversation);
  const draftIn = ({ drafts }) => drafts[thread] ?? '';
  const text = useStore(unsent, draftIn);
  const [image, setImage] = useState(null);
  const [saveFailed, setSaveFailed] = useState(false);
  useLeaveGuard(Boolean(image));

  const setText = next => saveDraft(store, thread, next);
  const body = text.trim();
  const excess = [...body].length - MAX_MESSAGE_LENGTH;
  const tooLong =
    excess > 0 && `Too long by ${excess}. A message holds ${MAX_MESSAGE_LENGTH} characters.`;
  const canSend = Boolean(body || image) && !tooLong;

  // Clears the input at once, and restores the text if the message cannot be saved.
  async function send() {
    if (!canSend) return;
    setText('');
    setImage(null);
    setSaveFailed(false);
    try {
      await unsent.getState().outbox.add({ to: conversation, body, image });
    } catch {
      setText(text + draftIn(unsent.getState()));
      setImage(image);
      setSaveFailed(true);
    }
  }

  const problem = tooLong || (saveFailed && NOT_SAVED);
  return { text, setText, image, setImage, canSend, send, problem };
}
