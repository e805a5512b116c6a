import { MINUTE } from './calendar.js';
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

// Whether this message of a conversation still needs a reply there.
export const isWaiting = ({ seq, fromFamily, passedTo }, { waitingFromSeq }) =>
  fromFamily && !passedTo && seq >= (waitingFromSeq ?? Infinity);

const GROUP_GAP_MS = 5 * MINUTE;

// Whether the same person sent `message` soon after the one `before` it.
export const followsOn = (before, message) =>
  before?.senderId === message.senderId &&
  new Date(message.sentAt) - new Date(before.sentAt) < GROUP_GAP_MS;

export const isFileOnly = message => Boolean(message.attachmentKey) && !message.body;

// Files that are sent together go as one message each, with the text on the first. They are shown,
// and told of, as one.
export const joinsGroup = (before, message) =>
  isFileOnly(message) && followsOn(before, message) && Boolean(before.attachmentKey);

// Identifies a conversation by its child and its doctor or desk, so it works before there is an id.
export const threadKey = ({ childId, doctorId, clinicId }) => `${childId}:${doctorId ?? clinicId}`;
