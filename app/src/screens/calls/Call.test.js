import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { installWebRtc, removeWebRtc } from '../../../testing/nativeWebRtc';
import { personWithRole, refusal, renderScreen } from '../../../testing/render';
import { socket } from '../../services/socket';
import Call from './Call';

// The library logs each step.
jest.mock('react-native-webrtc/lib/commonjs/Logger');

const appointment = {
  id: 'v',
  type: 'video',
  date: '2027-03-01',
  photoKeys: [],
  roomOpen: true,
  roomName: 'room',
  child: { fullName: 'Mia Rivera', dateOfBirth: '2020-04-05' },
  guardian: { fullName: 'Pat Rivera' },
  doctor: { fullName: 'Dr. Okafor' },
  clinic: { phone: '+12125550100', timezone: 'America/New_York' },
};
const grant = { token: 'call-token', roomName: 'room', issuedAt: '2027-03-01', iceServers: [] };
const HERE = { kind: 'here', muted: false, cameraOn: true, audioOnly: false };

const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function join(role, tokenReply = grant) {
  const on = jest.spyOn(socket, 'on');
  const send = jest.spyOn(socket, 'send');
  jest.spyOn(socket, 'status').mockReturnValue('ready');
  await renderScreen(Call, {
    user: personWithRole(role),
    params: { appointmentId: 'v' },
    replies: { 'GET /appointments/v': appointment, 'POST /appointments/v/call-token': tokenReply },
  });
  await settle();
  await settle();
  const from = { clientId: 'other', role: role === 'doctor' ? 'guardian' : 'doctor' };
  return {
    said: kind => send.mock.calls.map(([frame]) => frame.signal).filter(one => one.kind === kind),
    async hear(signal) {
      const [, handler] = on.mock.calls.findLast(([type]) => type === 'call.signal');
      act(() => handler({ roomName: 'room', from, signal }));
      await settle();
    },
  };
}

afterEach(() => jest.clearAllMocks());

test('a guardian answers, sees the doctor, and gives the devices back on leaving', async () => {
  const native = installWebRtc();
  const { hear, said } = await join('guardian');
  expect(screen.getByText('6 years · with Dr. Okafor')).toBeTruthy();
  expect(native.InCallManager.start).toHaveBeenCalledWith('video', true, '');

  await hear(HERE);
  await hear({ kind: 'offer', linkId: 'link', sdp: 'their offer' });
  expect(said('answer')).toEqual([{ kind: 'answer', linkId: 'link', sdp: 'our answer' }]);
  expect(native.WebRTCModule.transceiverSetDirection).toHaveBeenCalledTimes(2);
  expect(native.devicesSent()).toEqual(['microphone', 'user camera']);
  act(() => native.emit('peerConnectionStateChanged', { connectionState: 'connected' }));
  expect(screen.getByLabelText('Video of Dr. Okafor').props.streamURL).toBeTruthy();

  await press('Flip camera');
  expect(native.devicesInUse()).toEqual(['microphone', 'environment camera']);
  expect(native.devicesSent()).toEqual(['microphone', 'environment camera']);
  expect(screen.getByLabelText('Your video').props.mirror).toBe(false);

  screen.unmount();
  expect(native.devicesInUse()).toEqual([]);
  expect(native.InCallManager.stop).toHaveBeenCalledTimes(1);
  expect(said('bye')).toHaveLength(1);
});

test('a doctor offers once, offers anew after a failure, and notices a family that is gone', async () => {
  const native = installWebRtc();
  const { hear, said } = await join('doctor');
  await hear(HERE);
  await hear(HERE);
  expect(said('offer')).toMatchObject([{ to: 'other', sdp: 'our offer' }]);
  const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
  act(() => native.emit('peerConnectionGotICECandidate', { candidate, sdp: {} }));
  expect(said('candidate')).toMatchObject([{ candidate }]);

  act(() => native.emit('peerConnectionStateChanged', { connectionState: 'failed' }));
  await hear(HERE);
  expect(new Set(said('offer').map(offer => offer.linkId)).size).toBe(2);
  await settle(20_000);
  expect(screen.getByText('Waiting for them to join')).toBeTruthy();
});

test('a denied camera leads to Settings, and the call goes on', async () => {
  const native = installWebRtc(['microphone']);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await join('guardian');
  expect(screen.getByText('The camera is not allowed')).toBeTruthy();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Continue with audio only');
  expect(screen.queryByText('The camera is not allowed')).toBeNull();
  expect(native.devicesInUse()).toEqual(['microphone']);
});

test('a camera that is taken away is said so, and given back', async () => {
  const native = installWebRtc();
  await join('guardian');
  act(() => native.unplug('user camera'));
  await settle();
  expect(screen.getByText('The camera could not be used')).toBeTruthy();
  expect(native.devicesInUse()).toEqual(['microphone']);
});

test('a refused token shows its cause and opens no device', async () => {
  const native = installWebRtc();
  await join('guardian', refusal(409, { code: 'room_closed', message: 'The room is closed.' }));
  expect(screen.getByText('The room is closed.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send a message' })).toBeTruthy();
  expect(native.devicesInUse()).toEqual([]);
});

test('a build with no WebRTC shows the placeholder and says so', async () => {
  removeWebRtc();
  const { said } = await join('guardian');
  expect(screen.getByText('This is not a live call')).toBeTruthy();
  await press('Mute');
  expect(screen.getByRole('button', { name: 'Unmute' })).toBeTruthy();
  expect(said('here')).toEqual([]);
});
