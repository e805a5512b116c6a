// Whether a clinic is open, from its coming `{ opensAt, closesAt }` periods. Gives null once they
// have all passed, as in a copy that has long been offline: then it is not known.
export function openingAt(openPeriods, now) {
  const period = openPeriods.find(({ closesAt }) => now < +new Date(closesAt));
  if (!period) return openPeriods.length > 0 ? null : { isOpen: false, opensAt: null };
  const isOpen = +new Date(period.opensAt) <= now;
  return { isOpen, opensAt: isOpen ? null : period.opensAt };
}
