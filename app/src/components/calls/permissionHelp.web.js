export const permissionInstructions = device =>
  `Open the site settings beside the browser's address bar, allow the ${device}, then try again.`;

// A page cannot open the browser's settings.
export const openSettings = null;
