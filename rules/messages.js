const PREVIEW_LENGTH = 120;

// What a list of threads shows of a message.
export const lastMessageOf = ({ body, attachmentKey, fromFamily }) => ({
  preview: [...body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join(''),
  hasImage: Boolean(attachmentKey),
  fromFamily,
});

// Names a thread by its child and its doctor or desk, so also before the server has started it.
export const threadKey = ({ childId, doctorId, clinicId }) => `${childId}:${doctorId ?? clinicId}`;
