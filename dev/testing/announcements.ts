import { AccessibilityInfo, Platform } from 'react-native';

/** Returns a list to which each later screen reader announcement is appended. */
export function recordAnnouncements(): string[] {
  const messages: string[] = [];
  const methodName =
    Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';
  jest.spyOn(AccessibilityInfo, methodName).mockImplementation((...[message]) => {
    messages.push(message);
  });
  return messages;
}
