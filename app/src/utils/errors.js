// The thing asked for is gone, or is not this person's to see.
export const isWithdrawn = error => error?.status === 403 || error?.status === 404;
