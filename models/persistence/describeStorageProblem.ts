import type { StorageKey } from '@/constants/storageKeys';

import type { StorageStatus } from './storageStatus';

const DATA_NAMES: Record<StorageKey, string> = {
  designs: 'your saved designs',
  customLeds: 'your LEDs',
  progress: 'your reading progress',
  settings: 'your settings and resistors',
};

interface StorageProblem {
  tone: 'warning' | 'danger';
  title: string;
  message: string;
  canRetry?: boolean;
}

/** `hasFailedRead` covers all keys: on iOS one failed read blocks the writes of the others. */
export function describeStorageProblem(
  key: StorageKey,
  { read, write }: StorageStatus,
  hasFailedRead: boolean,
): StorageProblem | null {
  const dataName = DATA_NAMES[key];
  if (read === 'failed') {
    return {
      tone: 'danger',
      title: `Could not load ${dataName}`,
      message: 'Nothing has been erased, but changes cannot be saved. Restart the app to try again.',
    };
  }
  if (read === 'newerVersion') {
    return {
      tone: 'danger',
      title: `Could not load ${dataName}`,
      message:
        'A newer version of Ohmlight saved this data. Nothing has been erased. Update the app to open it.',
    };
  }
  if (write === 'failed' && hasFailedRead) {
    return {
      tone: 'danger',
      title: 'Could not save',
      message: 'Some of your other data could not be loaded. Restart the app, then make this change again.',
    };
  }
  if (write === 'failed') {
    return {
      canRetry: true,
      tone: 'danger',
      title: 'Could not save',
      message: 'Your changes last only until the app closes. Free some space on this device, then retry.',
    };
  }
  if (write === 'tooLarge') {
    return {
      tone: 'danger',
      title: 'Could not save',
      message: `There is no more room for ${dataName}. Delete some, and the rest will be saved.`,
    };
  }
  if (read === 'recovered') {
    return {
      tone: 'warning',
      title: `Some of ${dataName} could not be read`,
      message: 'Everything readable is here, and a full copy of the damaged data is kept on this device.',
    };
  }
  return null;
}
