// Each side of a call has one seat. Every device decides by this rule who has it, so they agree
// without the server remembering anything. A claim is { clientId, userId, issuedAt, takesOver }.

const isLater = (one, other) =>
  one.issuedAt === other.issuedAt ? one.clientId > other.clientId : one.issuedAt > other.issuedAt;

// A person's newer device replaces their older one. Another guardian has to ask to take over.
const replaces = (later, earlier) => later.userId === earlier.userId || Boolean(later.takesOver);

export const winsSeat = (one, other) =>
  isLater(one, other) ? replaces(one, other) : !replaces(other, one);
