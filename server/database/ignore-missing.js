// For a file that the server cleared away a moment ago.
export function ignoreMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}
