import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';

const defaults = getDefaultConfig(__dirname);

export default {
  ...defaults,
  // A release has the address written into its code, and the cache would keep an earlier one.
  cacheVersion:
    (process.env.NODE_ENV === 'production' && process.env.EXPO_PUBLIC_API_URL) || defaults.cacheVersion,
  // On two cores, Metro's default leaves one idle.
  maxWorkers: Math.max(2, defaults.maxWorkers ?? 0),
  transformer: {
    ...defaults.transformer,
    // In a browser a module then runs when it is first used, so the first screen waits for fewer.
    getTransformOptions: async (_entries, { platform }) => ({
      transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
    }),
  },
} satisfies MetroConfig;
