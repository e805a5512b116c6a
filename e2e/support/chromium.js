import { findProgram } from '../../scripts/run.js';

export const launchOptions = {
  executablePath: process.env.CHROMIUM || findProgram('chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    // Two pages can then hold a real call, with a test picture and tone.
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
  ],
};
