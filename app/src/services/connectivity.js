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
      // iOS sends a suspended app no network events, so the state is read again on resume.
      if (state === 'active') NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => watching.remove();
  });
}
