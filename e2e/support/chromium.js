import { findProgram } from '../../scripts/run.js';

const DISABLED_FEATURES = [
  // Each new window would spend a second of CPU on an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'InitialWebUI',
  // Chromium reads only the last such list, so Playwright's own is repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export const launchOptions = {
  executablePath: process.env.CHROMIUM || findProgram('chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    `--disable-features=${DISABLED_FEATURES}`,
    '--disable-gpu',
    '--disable-quic',
    // Two pages can then hold a real call, with a test picture and tone.
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
  ],
};
