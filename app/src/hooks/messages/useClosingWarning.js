// A phone keeps the outbox when the app is closed.
export function useClosingWarning() {}
