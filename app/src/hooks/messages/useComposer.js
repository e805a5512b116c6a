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
  removeDraftFiles,
  saveDraft,
} from '../../services/messages/drafts';
import { unsent } from '../../services/messages/unsent';
import { t } from '../../utils/i18n';
import { useSeenSeq } from './useSeenSeq';

function contentOf({ text, files }) {
  const body = isBlank(text) ? '' : text.trim();
  const excess = [...body].length - MAX_MESSAGE_LENGTH;
  return { body, excess, canSend: (body !== '' || files.length > 0) && excess <= 0 };
}

export function useComposer(conversation) {
  const { store } = useSession();
  const thread = threadKey(conversation);
  const draft = useStore(unsent, ({ drafts }) => drafts[thread] ?? EMPTY_DRAFT);
  const [saveFailed, setSaveFailed] = useState(false);
  const { excess, canSend } = contentOf(draft);

  const { seenSeq, answeredSeq, setTyping } = useSeenSeq(conversation);

  async function addFiles(...picked) {
    for (const one of picked) {
      const file = await persistFile(one).catch(() => {
        throw new Error(
          t('This device could not keep the file. Free some space and choose it again.'),
        );
      });
      changeDraft(store, thread, { files: [...draftOf(thread).files, file] });
    }
  }

  function setText(text) {
    setTyping(text !== '');
    saveDraft(store, thread, text);
  }

  // Each file goes as a message of its own, and the first carries the text. The input is cleared at
  // once, and gets back whatever could not be saved. Gives `{ upToSeq }` once the outbox has it all.
  async function send() {
    const { text, files } = draftOf(thread);
    const content = contentOf({ text, files });
    if (!content.canSend) return null;
    const upToSeq = answeredSeq();
    setTyping(false);
    changeDraft(store, thread, EMPTY_DRAFT);
    const parts = [
      { body: content.body, file: files[0] },
      ...files.slice(1).map(file => ({ body: '', file })),
    ];
    const { outbox } = unsent.getState();
    const outcomes = await Promise.allSettled(
      parts.map(part => outbox.add({ to: conversation, upToSeq, ...part })),
    );
    const failed = outcomes.map(({ status }) => status === 'rejected');
    setSaveFailed(failed.includes(true));
    if (!failed.includes(true)) return { upToSeq };
    changeDraft(store, thread, {
      text: (failed[0] ? text : '') + draftOf(thread).text,
      files: files.filter((_, index) => failed[index]),
    });
    return null;
  }

  const tooLong =
    excess > 0 &&
    t('Too long by {{excess}}. A message holds {{max}} characters.', {
      excess,
      max: MAX_MESSAGE_LENGTH,
    });
  return {
    ...draft,
    setText,
    // The picker covers the thread, so what arrives behind it is not answered either.
    beginPicking: () => setTyping(true),
    endPicking: () => setTyping(draftOf(thread).text !== '' || draftOf(thread).files.length > 0),
    addFiles,
    removeFile: file => removeDraftFiles(store, thread, [file]),
    seenSeq,
    canSend,
    send,
    problem:
      tooLong ||
      (saveFailed &&
        t('This device could not save the message. Free some space and send it again.')),
  };
}
