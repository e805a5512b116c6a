import { msg } from '../../../../rules/text.js';

export const HOW_TO_ALLOW = {
  camera: msg(
    "Open the site settings beside the browser's address bar, allow the camera, then try again.",
  ),
  microphone: msg(
    "Open the site settings beside the browser's address bar, allow the microphone, then try again.",
  ),
};

// A page cannot open the browser's settings.
export const openSettings = null;
