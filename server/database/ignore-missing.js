// A `catch` handler for a file that may have been deleted in the meantime.
export function ignoreMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}
