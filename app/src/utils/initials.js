export function initials(fullName = '') {
  const letters = fullName
    .replace(/^dr\.?\s+/i, '')
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}\p{M}*/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}
