import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const ENTRIES_PER_YIELD = 1000;

function lowerBound(sortedWords, word) {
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
  const postingsByWord = new Map();
  for (const [entryIndex, entry] of entries.entries()) {
    if (entryIndex % ENTRIES_PER_YIELD === 0) await yieldToEventLoop();
    for (const word of new Set(wordsOf(entry))) {
      if (postingsByWord.has(word)) postingsByWord.get(word).push(entryIndex);
      else postingsByWord.set(word, [entryIndex]);
    }
  }

  // All posting lists are concatenated in word order, so a prefix's matches are one range.
  const words = [...postingsByWord.keys()].sort();
  const starts = new Uint32Array(words.length + 1);
  words.forEach((word, at) => (starts[at + 1] = starts[at] + postingsByWord.get(word).length));
  const postings = new Uint32Array(starts.at(-1));
  words.forEach((word, at) => postings.set(postingsByWord.get(word), starts[at]));
  postingsByWord.clear();

  const hits = new Uint8Array(entries.length);
  return function find(terms, { asPrefixes, limit }) {
    hits.fill(0);
    for (const [matched, term] of terms.entries()) {
      const end = starts[lowerBound(words, term + (asPrefixes ? '\uffff' : '\0'))];
      for (let at = starts[lowerBound(words, term)]; at < end; at++) {
        if (hits[postings[at]] === matched) hits[postings[at]]++;
      }
    }
    const found = [];
    let entryIndex = -1;
    while (found.length < limit && (entryIndex = hits.indexOf(terms.length, entryIndex + 1)) >= 0) {
      found.push(entries[entryIndex]);
    }
    return found;
  };
}
