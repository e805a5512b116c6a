import { onlineManager } from '@tanstack/react-query';

// React Query follows the browser's online and visibility events, but assumes a start online.
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}
