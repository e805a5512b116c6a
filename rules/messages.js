const PREVIEW_LENGTH = 120;

// What a list of threads shows of a message.
export const lastMessageOf = ({ body, attachmentKey, fromFamily }) => ({
  preview: [...body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join(''),
  hasImage: Boolean(attachmentKey),
  fromFamily,
});

// Identifies a conversation by its child and its doctor or desk, so it works before there is an id.
export const threadKey = ({ childId, doctorId, clinicId }) => `${childId}:${doctorId ?? clinicId}`;
