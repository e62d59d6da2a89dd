import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_MS = 1000;

/** Announces `message` to a screen reader once it has stopped changing, so that it does not interrupt typing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
