import { useEffect, useState } from 'react';

import { AD_LOAD_TIMEOUT_MS, type AdCreative } from '@/models/ads/adSlot';

import { useServices } from './useServices';

/** Loads one creative. Stays null when the load fails or exceeds AD_LOAD_TIMEOUT_MS. */
export function useAdCreative(): AdCreative | null {
  const { adSlot } = useServices();
  const [creative, setCreative] = useState<AdCreative | null>(null);

  useEffect(() => {
    let isExpired = false;
    const timeoutId = setTimeout(() => {
      isExpired = true;
    }, AD_LOAD_TIMEOUT_MS);

    void adSlot
      .load()
      .catch(() => null)
      .then((loadedCreative) => {
        clearTimeout(timeoutId);
        if (loadedCreative && !isExpired) setCreative(loadedCreative);
      });

    return () => {
      isExpired = true;
      clearTimeout(timeoutId);
    };
  }, [adSlot]);

  return creative;
}
