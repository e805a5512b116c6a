import { expect } from '@playwright/test';

// Runs in the page, ahead of the app: keeps the browser's own connections and tracks to look at.
function watchMedia(extraConfig) {
  Object.assign(window, { connections: [], captured: [] });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(config) {
      super({ ...config, ...extraConfig });
      window.connections.push(this);
    }
  };
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async constraints => {
    const stream = await capture(constraints);
    window.captured.push(...stream.getTracks());
    return stream;
  };
}

// Options for openAs.
export const caller = ({ config, before, ...options } = {}) => ({
  permissions: ['camera', 'microphone'],
  async before(page) {
    await page.addInitScript(watchMedia, config);
    await before?.(page);
  },
  ...options,
});

const statsOf = page =>
  page.evaluate(async () => {
    const connection = window.connections.at(-1);
    if (!connection || connection.signalingState === 'closed') return [];
    return [...(await connection.getStats()).values()];
  });

async function expectRising(page, kind, field) {
  let lowest = Infinity;
  async function rise() {
    const reports = await statsOf(page);
    const count =
      reports.find(one => one.type === 'inbound-rtp' && one.kind === kind)?.[field] ?? 0;
    lowest = Math.min(lowest, count);
    return count - lowest;
  }
  await expect.poll(rise, { message: `${kind} ${field}`, timeout: 60_000 }).toBeGreaterThan(5);
}

export const expectHearing = page => expectRising(page, 'audio', 'packetsReceived');

export async function expectSeeing(page) {
  await expectRising(page, 'video', 'framesDecoded');
  const picture = page.getByLabel(/^Video of /);
  await expect.poll(() => picture.evaluate(video => video.videoWidth)).toBeGreaterThan(0);
}

export const devicesInUse = page =>
  page.evaluate(() =>
    window.captured.filter(track => track.readyState === 'live').map(track => track.kind),
  );

// A visit whose time has come, waiting for its doctor.
export async function addWaitingAppointment(practice, type = 'video') {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  const appointment = await practice.addAppointment({
    child: family.child,
    doctor,
    type,
    startsAt: Date.now(),
  });
  const status = async () => (await family.ok.get(`/appointments/${appointment.id}`)).status;
  await expect.poll(status).toBe('waiting');
  return { family, doctor, appointment };
}

export async function addOpenCall(practice, type) {
  const cast = await addWaitingAppointment(practice, type);
  await cast.doctor.ok.post(`/appointments/${cast.appointment.id}/start`);
  return { ...cast, path: `/app/call/${cast.appointment.id}` };
}
