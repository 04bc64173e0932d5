import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const APP_FOLDER = fileURLToPath(new URL('../../app/', import.meta.url));

/** Runs the Expo CLI as a release build would, with no call to an outside host. */
export function expo(cwd: string, args: string[], settings = {}) {
  return promisify(execFile)(process.execPath, [createRequire(APP_FOLDER).resolve('expo/bin/cli'), ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      // Babel makes much short-lived garbage.
      NODE_OPTIONS: '--max-semi-space-size=128',
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...settings,
    },
  });
}

const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** By React Native's own compiler, without its optimiser, which takes five times as long as the rest. */
export async function hermesBytecodeOf(script: string) {
  const compiler = createRequire(APP_FOLDER).resolve(`hermes-compiler/hermesc/${HERMESC[process.platform]}`);
  await promisify(execFile)(compiler, ['-emit-binary', '-O0', '-w', '-out', `${script}.hbc`, script]);
  return readFile(`${script}.hbc`);
}
