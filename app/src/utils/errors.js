// The resource was deleted, or this user may not see it.
export const isGoneOrForbidden = error => error?.status === 403 || error?.status === 404;
