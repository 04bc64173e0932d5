import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first: it draws no browser window around each page, so it is much quicker.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) => process.env.PATH!.split(delimiter).map((folder) => join(folder, name))).find(
    existsSync,
  );

/** Playwright's launch options for the machine's own Chromium, or failing that its Chrome. */
export const installedChromium = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  // Keeps the browser from calling any host but this one.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost', '--disable-quic'],
};

/** The same, tuned to spend the least on tests. It is no use for timing the app. */
export const thriftyChromium = {
  ...installedChromium,
  args: [
    ...installedChromium.args,
    // A page lives for seconds, which is too short for V8's optimising compilers to pay.
    '--js-flags=--no-turbofan --no-maglev --no-flush-bytecode --single-threaded-gc --min-semi-space-size=32',
    // A context's pages then share what V8 has compiled.
    '--process-per-site',
    '--disable-gpu-compositing',
  ],
};
