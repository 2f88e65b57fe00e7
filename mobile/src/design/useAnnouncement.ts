import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** True in content that is hidden from the user, whose announcements wait until it is visible. */
export const AnnouncementsMutedContext = createContext(false);

/** Makes the screen reader speak `message` on mount and whenever it or `repeatKey` changes. */
export function useAnnouncement(message: string | null, repeatKey?: unknown): void {
  const isMuted = use(AnnouncementsMutedContext);
  useEffect(() => {
    if (message !== null && !isMuted) announceMessage(message);
  }, [message, repeatKey, isMuted]);
}

export function announceMessage(message: string): void {
  // Without `queue`, an iOS-only option, VoiceOver speaks only the last of simultaneous messages.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
