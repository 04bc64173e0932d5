import { expoModule, renewed, turboModule } from './stand-in';

/** What outlives a run of the app. Files are in expo-file-system's own stand-in, which keeps them in memory. */
export const disk = renewed(() => ({
  storage: new Map<string, string>(),
  secrets: new Map<string, string>(),
  imageCaches: new Set(['memory', 'disk']),
}));

turboModule('RNCAsyncStorage', () => ({
  getAllKeys: (done) => done(null, [...disk.storage.keys()]),
  multiGet(keys: string[], done) {
    const pairs = keys.map((key) => [key, disk.storage.get(key) ?? null]);
    done(null, pairs);
  },
  multiSet(pairs: [string, string][], done) {
    for (const pair of pairs) disk.storage.set(...pair);
    done();
  },
  multiRemove(keys: string[], done) {
    for (const key of keys) disk.storage.delete(key);
    done();
  },
}));

expoModule('ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key: string) => disk.secrets.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => void disk.secrets.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => void disk.secrets.delete(key),
}));

expoModule('ExpoImage', () => ({
  clearMemoryCache: async () => disk.imageCaches.delete('memory'),
  clearDiskCache: async () => disk.imageCaches.delete('disk'),
}));
