import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP_FOLDER, expo, ROOT } from './expo';

let folder: string;
const read = (path: string) => readFile(join(folder, path), 'utf8');
const MANIFEST = 'src/main/AndroidManifest.xml';

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'tradesman-'));
  for (const file of ['package.json', 'app.json', 'app.config.ts', 'assets'])
    await cp(join(APP_FOLDER, file), join(folder, file), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  await expo(folder, ['prebuild', '--no-install'], { EXPO_PUBLIC_API_URL: 'https://booking.example.org' });
}, 300_000);
afterAll(() => rm(folder, { recursive: true }));

test('Android asks for no unneeded permission, in its own manifest or in a library’s', async () => {
  const own = await read(`android/app/${MANIFEST}`);
  const { dependencies } = JSON.parse(await read('package.json'));
  const libraries = await Promise.all(
    Object.keys(dependencies).map((name) => read(`node_modules/${name}/android/${MANIFEST}`).catch(() => '')),
  );
  const tags = [own, ...libraries].join().match(/<uses-permission[^>]+>/g)!;
  const nameIn = (tag: string) => /name="(?:android\.permission\.)?(.+?)"/.exec(tag)![1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);

  expect([...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(own).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29" tools:replace/);
});

test('an Android release allows no plain HTTP and no backup, and has its links and pictures', async () => {
  const manifest = await read(`android/app/${MANIFEST}`);
  expect(manifest).not.toMatch(/usesCleartextTraffic="true"|networkSecurityConfig|debuggable/);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="tradesman"');
  expect(await read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  expect(await readdir(join(folder, 'android/app/src/main/res/drawable-xxhdpi'))).toEqual([
    'notification_icon.png',
    'splashscreen_logo.png',
  ]);
});

test('Android claims the server’s public pages and web app, and has that verified', async () => {
  const [filter] = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(
    await read(`android/app/${MANIFEST}`),
  )!;
  expect(filter.match(/(?<= android:)\w+="[^"]+"/g)).toEqual([
    'autoVerify="true"',
    'name="android.intent.action.VIEW"',
    'scheme="http"',
    'scheme="https"',
    'host="booking.example.org"',
    'pathPrefix="/p/"',
    'pathPrefix="/app/"',
    'name="android.intent.category.BROWSABLE"',
    'name="android.intent.category.DEFAULT"',
  ]);
});

test('Android draws from edge to edge and reports the keyboard’s size, as the keyboard controller needs', async () => {
  expect(await read('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  expect(await read(`android/app/${MANIFEST}`)).toContain('android:windowSoftInputMode="adjustResize"');
});

// Expo writes no iOS project on Windows.
describe.skipIf(process.platform === 'win32')('iOS', () => {
  let plist: string;
  beforeAll(async () => {
    plist = (await read('ios/TradesmanBooking/Info.plist')).replaceAll(/>\s+</g, '><');
  });

  test('starts from a scene, without which a build from Xcode 27 crashes', async () => {
    expect(plist).toMatch(/<key>UIApplicationSceneManifest<\/key>.*<string>EXExpoAppSceneDelegate</);
    const appDelegate = await read('ios/TradesmanBooking/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('explains, in English and French, each permission that a library’s code could ask for', async () => {
    const french = await read('ios/TradesmanBooking/Supporting/fr.lproj/InfoPlist.strings');
    for (const texts of [plist, french])
      expect(texts.match(/(?<=NS)\w+(?=UsageDescription)/g)!.sort()).toEqual([
        'Calendars',
        'CalendarsFullAccess',
        'CalendarsWriteOnlyAccess',
        'Camera',
        'Contacts',
        'LocationAlwaysAndWhenInUse',
        'LocationWhenInUse',
        'Motion',
        'PhotoLibrary',
        'Reminders',
        'RemindersFullAccess',
      ]);
    expect(plist).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('claims the server’s links', async () => {
    expect(await read('ios/TradesmanBooking/TradesmanBooking.entitlements')).toMatch(
      /associated-domains<\/key>\s*<array>\s*<string>applinks:booking\.example\.org</,
    );
  });

  test('requires TLS, has its links, and does nothing in the background', () => {
    expect(plist).not.toContain('UIBackgroundModes');
    expect(plist).toContain('<string>tradesman</string>');
    expect(/<key>NSAppTransportSecurity<\/key><dict>(.*?)<\/dict>/.exec(plist)![1]).toBe(
      '<key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><true/>',
    );
  });
});
