// On a phone the content is already a file URI.
export const useContentUri = content => content;
