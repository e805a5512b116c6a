import { useNotifier } from '../hooks/notices/useNotifier';
import { useLiveSession } from '../hooks/useLiveSession';

// The hooks that run for as long as someone is signed in, whatever screen is open.
export function WhileSignedIn() {
  useLiveSession();
  useNotifier();
  return null;
}
