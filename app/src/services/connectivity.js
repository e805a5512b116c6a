import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function watchConnectivity() {
  // NetInfo's reachability probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(network => setOnline(network.isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const watching = AppState.addEventListener('change', state => {
      // iOS tells a sleeping app of no change, so it could wake up offline and stay so.
      if (state === 'active') NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => watching.remove();
  });
}
