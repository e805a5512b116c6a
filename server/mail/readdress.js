// A mail may wait for minutes or days, and its account's address may change meanwhile. Gives the
// message for the address that `account` has now, or null if it must not go there.
export function readdress({ namesPeople, ...message }, account) {
  if (!account || account.email === message.to.address) return message;
  const { email, proven } = account;
  if (!email || (namesPeople && !proven)) return null;
  const calendar = structuredClone(message.calendar);
  for (const attendee of calendar?.events[0].attendees ?? []) attendee.email = email;
  return { ...message, to: { address: email }, calendar };
}
