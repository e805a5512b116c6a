import { useLiveSession } from '../hooks/useLiveSession';

// The hooks that run for as long as someone is signed in, whatever screen is open.
export function WhileSignedIn() {
  useLiveSession();
  return null;
}
