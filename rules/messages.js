import { isImage, PDF } from './files.js';

const PREVIEW_LENGTH = 120;

// Pasted text can consist of characters that draw nothing, such as a zero-width space.
export const isBlank = text => !/[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);

// What a list of threads shows of a message.
export const lastMessageOf = ({ body, attachmentMime, fromFamily, senderId, senderName }) => ({
  preview: [...body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join(''),
  hasImage: isImage(attachmentMime),
  hasPdf: attachmentMime === PDF,
  fromFamily,
  senderId,
  senderName,
});

// Identifies a conversation by its child and its doctor or desk, so it works before there is an id.
export const threadKey = ({ childId, doctorId, clinicId }) => `${childId}:${doctorId ?? clinicId}`;
