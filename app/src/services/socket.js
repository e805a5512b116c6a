import { serverUrl } from './serverUrl';
import { createSocket } from './socketClient';

export const socket = createSocket({ url: `${serverUrl.replace(/^http/, 'ws')}/ws`, WebSocket });
