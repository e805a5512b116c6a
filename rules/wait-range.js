// An 80% prediction interval for the wait. It simulates the queue many times with lengths sampled
// from the doctor's own consults (a bootstrap), so it assumes no distribution.

export const MIN_TIMED_CONSULTS = 30;
export const RECENT_CONSULTS = 100;

// Anything longer is a Complete that was tapped late.
const LONGEST_CONSULT_MINUTES = 120;
const REPLAYS = 500;
const MIN_TAIL_SAMPLES = 12;

// Fixed, so that the same queue gives the same range on every server.
function seededSampler() {
  let state = 1;
  return values => {
    state = (state * 48271) % 2147483647;
    return values[state % values.length];
  };
}

// The possible remaining lengths of a consult that has run for `elapsed` minutes. If it has
// outlasted nearly all past consults, the longest few are used.
function remainingMinutes(sorted, elapsed) {
  const passed = Math.min(elapsed, sorted.at(-MIN_TAIL_SAMPLES));
  return sorted.filter(minutes => minutes >= passed).map(minutes => minutes - passed);
}

function predictionInterval(totals, widening) {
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

  const draw = seededSampler();
  const first = remainingMinutes(lengths, elapsed);
  const totals = new Float64Array(REPLAYS);
  return Array.from({ length }, (_, ahead) => {
    if (ahead === 0) return null;
    for (let replay = 0; replay < REPLAYS; replay++) {
      totals[replay] +=
        ahead === 1 ? first[Math.floor((replay * first.length) / REPLAYS)] : draw(lengths);
    }
    // The doctor's true pace is itself only estimated, and that error repeats for each child ahead.
    return predictionInterval(totals, Math.sqrt((lengths.length + ahead) / (lengths.length - 2)));
  });
}
