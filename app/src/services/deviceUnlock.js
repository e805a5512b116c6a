import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
import { isOnErrand, onErrand } from '../utils/errand';

const LONGEST_ERRAND_MS = 5 * 60_000;

// 'passed', 'failed', or 'no-lock' on a device with no passcode, where nothing can be asked.
// The passcode stays on offer, for a wet finger or a sensor that has locked itself.
export async function askToUnlock() {
  try {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return 'no-lock';
    const { success } = await onErrand(() =>
      LocalAuthentication.authenticateAsync({ promptMessage: 'Unlock Pediatric Telemedicine' }),
    );
    return success ? 'passed' : 'failed';
  } catch {
    return 'failed';
  }
}

// Tells when the person leaves the app and when they are back, until the result is called.
// iOS is only 'inactive' under its dialogs, and shows pickers inside the app.
export function watchLeaving({ onLeave, onReturn }) {
  let errandBegan = null;
  let left = false;

  function leave() {
    left = true;
    onLeave();
  }

  const watching = AppState.addEventListener('change', state => {
    if (state === 'background') {
      if (Platform.OS === 'android' && isOnErrand()) errandBegan = Date.now();
      else leave();
    }
    if (state !== 'active') return;
    if (errandBegan !== null && Date.now() - errandBegan > LONGEST_ERRAND_MS) leave();
    if (left) onReturn();
    errandBegan = null;
    left = false;
  });
  return () => watching.remove();
}
