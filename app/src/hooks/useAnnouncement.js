import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Has a phone's screen reader say each new message. In a browser role="alert" or "status" does.
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
