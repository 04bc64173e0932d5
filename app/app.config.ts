// Adds to app.json the one thing that it cannot say.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

/** The photo picker needs the storage permission up to Android 10, and Expo's template asks for it up to 12. */
export default function withLessStorageAccess({ config }: ConfigContext): ExpoConfig {
  return withAndroidManifest(config as ExpoConfig, (android) => {
    for (const { $: permission } of android.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        Object.assign(permission, { 'android:maxSdkVersion': '29' });
    }
    return android;
  });
}
