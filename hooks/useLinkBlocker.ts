import { useEffect } from 'react';

// Module state, because app/+native-intent.ts runs outside React.
let blockerCount = 0;

export function areLinksBlocked(): boolean {
  return blockerCount > 0;
}

/** Ignores incoming links while `isBlocking`. A link closes modal screens without consulting usePreventRemove. */
export function useLinkBlocker(isBlocking: boolean): void {
  useEffect(() => {
    if (!isBlocking) return;
    blockerCount += 1;
    return () => {
      blockerCount -= 1;
    };
  }, [isBlocking]);
}
