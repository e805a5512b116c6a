import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Announces each new message to a phone's screen reader. On the web, role="alert" or "status" does
// this.
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
