import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';

import { emptyAdSlot, type AdSlot } from '@/models/ads/adSlot';
import type { KeyValueStorage } from '@/models/persistence/keyValueStorage';

export interface Services {
  storage: KeyValueStorage;
  adSlot: AdSlot;
}

/** The default value holds the production implementations. */
export const ServicesContext = createContext<Services>({ storage: AsyncStorage, adSlot: emptyAdSlot });

export function useServices(): Services {
  return useContext(ServicesContext);
}
