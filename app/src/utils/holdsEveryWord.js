const plain = text =>
  text
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .toLowerCase();

// For a search among what is already on the device. Case, accents and punctuation do not count.
export function holdsEveryWord(texts, search) {
  const known = plain(texts.join(' '));
  return plain(search)
    .split(/\s+/)
    .every(word => known.includes(word));
}
