export type StorageKey = 'designs' | 'customLeds' | 'progress' | 'settings';

export const STORAGE_FORMAT_VERSION = 1;

// Android writes a value above about 2 MB but cannot read it back.
export const MAX_STORED_VALUE_BYTES = 1_500_000;
