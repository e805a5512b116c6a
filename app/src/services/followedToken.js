// A link to follow a wait always opens in the browser.
export const followedToken = null;
