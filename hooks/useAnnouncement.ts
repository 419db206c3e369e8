import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Longer than the interval between keystrokes, so that only the final message is spoken.
const ANNOUNCEMENT_DELAY_MS = 700;

/** Has the screen reader speak `message` once it stops changing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
