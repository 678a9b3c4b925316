import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver and TalkBack speak `message`. Neither speaks a view because of its role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
