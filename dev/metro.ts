import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { copyMapFiles } from '../app/copy-map-files.mjs';
import { SetupProblem } from './setup-problem';

const APP_FOLDER = new URL('../app/', import.meta.url);

/** Starts Expo's bundler, which serves the app and reloads it as its code changes. */
export function startMetro(port: number, serverUrl: string): ChildProcess {
  copyMapFiles('public/app');
  const expo = createRequire(APP_FOLDER).resolve('expo/bin/cli');
  return spawn(process.execPath, [expo, 'start', '--localhost', '--port', String(port)], {
    cwd: APP_FOLDER,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: serverUrl,
      // Otherwise the first tap past Welcome, and the first map, each wait for a bundle of their own.
      EXPO_NO_METRO_LAZY: '1',
      // Without these three the Expo CLI calls outside hosts and downloads a debugger.
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

/** Waits for the page and then for its script, so that the first visit finds the app already bundled. */
export async function appAnswers(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(appUrl).catch(() => undefined))) await sleep(200);

  const html = await page.text();
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!scriptPath) throw new SetupProblem(`The app's page could not be served:\n${html}`);
  const script = await fetch(new URL(scriptPath, appUrl));
  if (!script.ok)
    throw new SetupProblem(`The app could not be bundled:\n${((await script.json()) as Error).message}`);
  await script.arrayBuffer();
}
