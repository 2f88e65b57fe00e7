import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True in content that is hidden from the user, whose announcements wait until it is visible. */
export const AnnouncementsMutedContext = createContext(false);

/** Makes the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | null): void {
  const isMuted = use(AnnouncementsMutedContext);
  useEffect(() => {
    if (message !== null && !isMuted) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isMuted]);
}
