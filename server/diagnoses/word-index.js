import { setImmediate as nextTurn } from 'node:timers/promises';

const ENTRIES_PER_TURN = 1000;

function firstFrom(sortedWords, word) {
  let [low, high] = [0, sortedWords.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedWords[middle] < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

// Finds the entries that hold every word, in the entries' order, without scoring each match: that
// keeps a one-letter search of 75,000 titles well under a millisecond.
export async function indexWords(entries, wordsOf) {
  const placesOfWord = new Map();
  for (const [place, entry] of entries.entries()) {
    if (place % ENTRIES_PER_TURN === 0) await nextTurn();
    for (const word of new Set(wordsOf(entry))) {
      if (placesOfWord.has(word)) placesOfWord.get(word).push(place);
      else placesOfWord.set(word, [place]);
    }
  }

  // The places of all words lie end to end in the words' order, so a prefix is one stretch.
  const words = [...placesOfWord.keys()].sort();
  const starts = new Uint32Array(words.length + 1);
  words.forEach((word, at) => (starts[at + 1] = starts[at] + placesOfWord.get(word).length));
  const places = new Uint32Array(starts.at(-1));
  words.forEach((word, at) => places.set(placesOfWord.get(word), starts[at]));
  placesOfWord.clear();

  const hits = new Uint8Array(entries.length);
  return function find(terms, { asPrefixes, limit }) {
    hits.fill(0);
    for (const [matched, term] of terms.entries()) {
      const end = starts[firstFrom(words, term + (asPrefixes ? '\uffff' : '\0'))];
      for (let at = starts[firstFrom(words, term)]; at < end; at++) {
        if (hits[places[at]] === matched) hits[places[at]]++;
      }
    }
    const found = [];
    let place = -1;
    while (found.length < limit && (place = hits.indexOf(terms.length, place + 1)) >= 0) {
      found.push(entries[place]);
    }
    return found;
  };
}
