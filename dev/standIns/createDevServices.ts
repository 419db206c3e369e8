import { deviceStorage, type Services } from '@/hooks/useServices';
import type { KeyValueStorage } from '@/models/persistence/keyValueStorage';

import { AD_STAND_INS } from './adSlots';
import { createMemoryStorage } from './memoryStorage';

const STORAGE_STAND_INS: Record<string, KeyValueStorage> = {
  device: deviceStorage,
  memory: createMemoryStorage(),
  slow: createMemoryStorage({}, { readDelayMs: 10_000 }),
  'failing-reads': createMemoryStorage({}, { shouldRejectRead: () => true }),
  'failing-writes': createMemoryStorage({}, { shouldRejectWrite: () => true }),
};

function selectStandIn<StandIn>(
  variableName: string,
  standIns: Record<string, StandIn>,
  name: string,
): StandIn {
  const standIn = standIns[name];
  if (standIn === undefined) {
    throw new RangeError(
      `${variableName} must be one of ${Object.keys(standIns).join(', ')}; received ${name}`,
    );
  }
  return standIn;
}

export function createDevServices({
  adName = 'house',
  storageName = 'device',
}: {
  adName?: string;
  storageName?: string;
}): Services {
  return {
    adSlot: selectStandIn('EXPO_PUBLIC_AD_STAND_IN', AD_STAND_INS, adName),
    storage: selectStandIn('EXPO_PUBLIC_STORAGE_STAND_IN', STORAGE_STAND_INS, storageName),
  };
}
