/**
 * - `recovered`: part of the stored text was invalid. All of it is in a backup key, and the valid records are loaded.
 * - `failed`, `newerVersion`: the stored text is untouched and the key is read-only until the next launch.
 */
export type ReadStatus = 'loading' | 'loaded' | 'recovered' | 'failed' | 'newerVersion';

/** The outcome of the latest write. */
export type WriteStatus = 'saved' | 'failed' | 'tooLarge';

export interface StorageStatus {
  read: ReadStatus;
  write: WriteStatus;
}

export function isWritable(readStatus: ReadStatus): boolean {
  return readStatus === 'loaded' || readStatus === 'recovered';
}

export function isUnreadable(readStatus: ReadStatus): boolean {
  return readStatus === 'failed' || readStatus === 'newerVersion';
}
