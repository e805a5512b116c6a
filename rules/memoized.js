const MAX_KNOWN = 10_000;

// For a pure, slow function of one number or string, whose few values recur.
export function memoized(compute) {
  const known = new Map();
  return key => {
    if (!known.has(key)) {
      if (known.size >= MAX_KNOWN) known.clear();
      known.set(key, compute(key));
    }
    return known.get(key);
  };
}
