// At most `length` UTF-16 units, without half a character at the end.
export const cutTo = (length, text) => text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
