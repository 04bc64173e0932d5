// Adds to app.json what it cannot say.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

export default function configure({ config }: ConfigContext): ExpoConfig {
  return withLessStorageAccess(withServerLinks(config as ExpoConfig, process.env.EXPO_PUBLIC_API_URL));
}

/** Claims the links of the server that this build talks to. Phones verify that claim over https alone. */
function withServerLinks(config: ExpoConfig, serverUrl: string | undefined): ExpoConfig {
  if (!serverUrl?.startsWith('https://')) return config;
  const { hostname } = new URL(serverUrl);
  const links = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    // iOS reads the same paths from the server.
    data: [
      { scheme: 'http' },
      { scheme: 'https' },
      { host: hostname },
      { pathPrefix: '/p/' },
      { pathPrefix: '/app/' },
    ],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [links] },
  };
}

/** The photo picker needs the storage permission up to Android 10, and Expo's template asks for it up to 12. */
function withLessStorageAccess(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (android) => {
    for (const { $: permission } of android.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        Object.assign(permission, { 'android:maxSdkVersion': '29' });
    }
    return android;
  });
}
