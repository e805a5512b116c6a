import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { t } from '../utils/i18n';
import { isSystemDialogOpen, withSystemDialog } from '../utils/systemDialog';

const MAX_DIALOG_MS = 5 * 60_000;

// Returns 'passed', 'failed', or 'no-lock' on a device with no passcode. The passcode is allowed as
// a fallback for when biometrics fail.
export async function askToUnlock() {
  try {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return 'no-lock';
    const { success } = await withSystemDialog(() =>
      LocalAuthentication.authenticateAsync({ promptMessage: t('Unlock Pediatric Telemedicine') }),
    );
    return success ? 'passed' : 'failed';
  } catch {
    return 'failed';
  }
}

// Calls `onLeave` when the app goes to the background and `onReturn` when it is back. A short
// system dialog does not count. Only Android needs that check: iOS reports its dialogs as
// 'inactive'. Returns the unsubscribe function.
export function watchBackgrounding({ onLeave, onReturn }) {
  let dialogOpenedAt = null;
  let left = false;

  function leave() {
    left = true;
    onLeave();
  }

  const watching = AppState.addEventListener('change', state => {
    if (state === 'background') {
      if (Platform.OS === 'android' && isSystemDialogOpen()) dialogOpenedAt = Date.now();
      else leave();
    }
    if (state !== 'active') return;
    if (dialogOpenedAt !== null && Date.now() - dialogOpenedAt > MAX_DIALOG_MS) leave();
    if (left) onReturn();
    dialogOpenedAt = null;
    left = false;
  });
  return () => watching.remove();
}

const FULL_BLUR = 1;

// Android hides an app from the switcher only together with blocking its screenshots.
const appSwitcher = Platform.select({
  ios: {
    hide: () => ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR),
    show: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  default: {
    hide: () => ScreenCapture.preventScreenCaptureAsync(),
    show: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});

// Returns the function that undoes it, which Android refuses once the app's window is gone.
export function hideFromAppSwitcher() {
  appSwitcher.hide();
  return () => appSwitcher.show().catch(() => {});
}
