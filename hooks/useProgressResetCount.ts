import { useEffect, useState } from 'react';

import { useAppStore } from './useStore';

/** Counts the resets of the reading progress since the component mounted. Other changes cause no render. */
export function useProgressResetCount(): number {
  const store = useAppStore();
  const [resetCount, setResetCount] = useState(0);

  useEffect(() => {
    let previousItemCount = store.getState().progress.items.length;
    return store.subscribe(() => {
      const itemCount = store.getState().progress.items.length;
      // Only resetProgress removes items.
      if (itemCount < previousItemCount) setResetCount((count) => count + 1);
      previousItemCount = itemCount;
    });
  }, [store]);

  return resetCount;
}
