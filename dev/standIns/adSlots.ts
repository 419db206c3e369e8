import { emptyAdSlot, type AdCreative, type AdSlot } from '@/models/ads/adSlot';

import { waitForDelay } from './waitForDelay';

const SLOW_LOAD_DELAY_MS = 5000;

const HOUSE_CREATIVE: AdCreative = {
  headline: 'New to LEDs?',
  body: 'Ten short, illustrated lessons',
  actionLabel: 'Start',
  url: '/learn',
};

export const AD_STAND_INS = {
  house: { load: () => Promise.resolve(HOUSE_CREATIVE) },
  slow: { load: () => waitForDelay(SLOW_LOAD_DELAY_MS).then(() => HOUSE_CREATIVE) },
  failing: { load: () => Promise.reject(new Error('AdSlot.load rejected by the failing stand-in')) },
  none: emptyAdSlot,
} satisfies Record<string, AdSlot>;
