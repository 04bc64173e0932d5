import type { Page, Request } from '@playwright/test';

/** Gives a way to read what has been asked of the server since it was last read. */
export function watchRequests(page: Page) {
  const requests: Request[] = [];
  page.on('request', (request) => request.resourceType() === 'fetch' && requests.push(request));
  return async () => {
    const made = requests.splice(0);
    const sizes = await Promise.all(made.map((request) => request.sizes()));
    return {
      paths: made
        .map((request) =>
          request
            .url()
            .replace(/^.*?\/\/[^/]+/, '')
            .replaceAll(/[\da-f-]{36}|(?<=cursor=).*/g, '…'),
        )
        .toSorted(),
      bytes: sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0),
    };
  };
}

/** Opens a signed-in screen, and waits until its event stream is its only open request. It then polls for nothing. */
export async function openAtRest(page: Page, url: string) {
  await page.goto('about:blank');
  await page.addInitScript('setInterval = () => 0');
  const open = new Set<Request>();
  page.on('request', (request) => request.url().endsWith('/stream') || open.add(request));
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  await Promise.all([page.waitForResponse('**/stream'), page.goto(url)]);
  // An answer can lead to another request, a few turns later.
  for (let quietTurns = 0; quietTurns < 10; quietTurns = open.size > 0 ? 0 : quietTurns + 1)
    await page.evaluate('new Promise((idle) => requestAnimationFrame(() => requestIdleCallback(idle)))');
}
