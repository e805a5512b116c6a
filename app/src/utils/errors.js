// The resource was deleted, or this user may not see it.
export const isGoneOrForbidden = error => error?.status === 403 || error?.status === 404;

// No verdict came from the server, so the request may or may not have taken effect.
export const isUnanswered = error => !(error.status < 500);
