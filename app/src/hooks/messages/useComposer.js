import { useState } from 'react';
import { useStore } from 'zustand';
import { MAX_MESSAGE_LENGTH } from '../../../../rules/limits.js';
import { isBlank, threadKey } from '../../../../rules/messages.js';
import { useSession } from '../../context/SessionContext';
import { persistFile } from '../../services/localFiles';
import {
  changeDraft,
  draftOf,
  EMPTY_DRAFT,
  replaceDraft,
  saveDraft,
} from '../../services/messages/drafts';
import { unsent } from '../../services/messages/unsent';

const NOT_SAVED = 'This device could not save the message. Free some space and send it again.';
const FILE_NOT_SAVED = 'This device could not keep the file. Free some space and choose it again.';

function contentOf({ text, file }) {
  const body = isBlank(text) ? '' : text.trim();
  const excess = [...body].length - MAX_MESSAGE_LENGTH;
  return { body, excess, canSend: Boolean(body || file) && excess <= 0 };
}

export function useComposer(conversation) {
  const { store } = useSession();
  const thread = threadKey(conversation);
  const draft = useStore(unsent, ({ drafts }) => drafts[thread] ?? EMPTY_DRAFT);
  const [saveFailed, setSaveFailed] = useState(false);
  const { excess, canSend } = contentOf(draft);

  async function chooseFile(picked) {
    const file = await persistFile(picked).catch(() => {
      throw new Error(FILE_NOT_SAVED);
    });
    replaceDraft(store, thread, { file });
  }

  // Clears the input at once, and restores it if the message cannot be saved. Gives whether the
  // outbox has the message.
  async function send() {
    const { text, file } = draftOf(thread);
    const content = contentOf({ text, file });
    if (!content.canSend) return false;
    changeDraft(store, thread, EMPTY_DRAFT);
    setSaveFailed(false);
    try {
      await unsent.getState().outbox.add({ to: conversation, body: content.body, file });
      return true;
    } catch {
      changeDraft(store, thread, { text: text + draftOf(thread).text, file });
      setSaveFailed(true);
      return false;
    }
  }

  const tooLong =
    excess > 0 && `Too long by ${excess}. A message holds ${MAX_MESSAGE_LENGTH} characters.`;
  return {
    ...draft,
    setText: text => saveDraft(store, thread, text),
    chooseFile,
    removeFile: () => replaceDraft(store, thread, {}),
    canSend,
    send,
    problem: tooLong || (saveFailed && NOT_SAVED),
  };
}
