// The range that the wait falls in 8 times in 10, from a doctor's own consults. It replays the queue
// many times over with lengths drawn from those consults, so it assumes no shape for them.

export const MIN_TIMED_CONSULTS = 30;
export const RECENT_CONSULTS = 100;

// Anything longer is a Complete that was tapped late.
const LONGEST_CONSULT_MINUTES = 120;
const REPLAYS = 500;
const LONGEST_FEW = 12;

// Fixed, so that the same queue gives the same range on every server.
function fixedDraws() {
  let state = 1;
  return values => {
    state = (state * 48271) % 2147483647;
    return values[state % values.length];
  };
}

// What may be left of a consult that has run this long. One that outlasts nearly all is taken to
// go on as the longest few did.
function remainders(sorted, elapsed) {
  const passed = Math.min(elapsed, sorted.at(-LONGEST_FEW));
  return sorted.filter(minutes => minutes >= passed).map(minutes => minutes - passed);
}

function middleEightTenths(totals, widening) {
  const sorted = totals.slice().sort();
  const [low, middle, high] = [0.1, 0.5, 0.9].map(share => sorted[share * REPLAYS]);
  return {
    lowMinutes: Math.max(0, Math.round(middle - (middle - low) * widening)),
    highMinutes: Math.ceil(middle + (high - middle) * widening),
  };
}

// One range, or null, for each of a queue's `length` places. `elapsed` is how many minutes the
// first has been in consult.
export function waitRanges(consultMinutes, length, elapsed = 0) {
  const lengths = consultMinutes
    .filter(minutes => minutes >= 0 && minutes <= LONGEST_CONSULT_MINUTES)
    .sort((one, other) => one - other);
  if (lengths.length < MIN_TIMED_CONSULTS) return Array(length).fill(null);

  const draw = fixedDraws();
  const first = remainders(lengths, elapsed);
  const totals = new Float64Array(REPLAYS);
  return Array.from({ length }, (_, ahead) => {
    if (ahead === 0) return null;
    for (let replay = 0; replay < REPLAYS; replay++) {
      totals[replay] +=
        ahead === 1 ? first[Math.floor((replay * first.length) / REPLAYS)] : draw(lengths);
    }
    // The doctor's true pace is itself only estimated, and that error repeats for each child ahead.
    return middleEightTenths(totals, Math.sqrt((lengths.length + ahead) / (lengths.length - 2)));
  });
}
