import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { socket } from '../services/socket';

const watchNetwork = onChange => onlineManager.subscribe(onChange);
const watchSocket = onChange => socket.on('status', onChange);

export const useOnline = () => useSyncExternalStore(watchNetwork, () => onlineManager.isOnline());

// 'ready', 'connecting' or 'closed'
export const useSocketStatus = () => useSyncExternalStore(watchSocket, socket.status);

export function useSocketEvent(type, handler) {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => socket.on(type, frame => latest.current(frame)), [type]);
}
