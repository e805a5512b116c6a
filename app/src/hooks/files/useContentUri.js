// On a phone a file's content is already an address.
export const useContentUri = content => content;
