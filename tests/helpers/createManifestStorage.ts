/** Models one launch of AsyncStorage on iOS: a rejected read drops its key, and the next write stores that loss. */
export function createManifestStorage(storedValues, unreadableKey) {
  const manifest = new Map(storedValues);
  return {
    async getItem(key) {
      if (key !== unreadableKey) return manifest.get(key) ?? null;
      manifest.delete(key);
      throw new Error(`getItem rejected for key ${key}`);
    },
    async setItem(key, value) {
      manifest.set(key, value);
      storedValues.clear();
      manifest.forEach((storedValue, storedKey) => storedValues.set(storedKey, storedValue));
    },
  };
}
