import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { socket } from '../services/socket';
import { useStableCallback } from './useStableCallback';

const watchNetwork = onChange => onlineManager.subscribe(onChange);
const watchSocket = onChange => socket.on('status', onChange);

export const useOnline = () => useSyncExternalStore(watchNetwork, () => onlineManager.isOnline());

// 'ready', 'connecting' or 'closed'
export const useSocketStatus = () => useSyncExternalStore(watchSocket, socket.status);

export function useSocketEvent(type, handler) {
  const handle = useStableCallback(handler);
  useEffect(() => socket.on(type, handle), [type, handle]);
}
