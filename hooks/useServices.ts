import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

import { emptyAdSlot, type AdSlot } from '@/models/ads/adSlot';
import { blockWritesAfterFailedRead } from '@/models/persistence/blockWritesAfterFailedRead';
import type { KeyValueStorage } from '@/models/persistence/keyValueStorage';

export interface Services {
  storage: KeyValueStorage;
  adSlot: AdSlot;
}

export const deviceStorage: KeyValueStorage =
  Platform.OS === 'ios' ? blockWritesAfterFailedRead(AsyncStorage) : AsyncStorage;

/** The default value holds the production implementations. */
export const ServicesContext = createContext<Services>({ storage: deviceStorage, adSlot: emptyAdSlot });

export function useServices(): Services {
  return useContext(ServicesContext);
}
