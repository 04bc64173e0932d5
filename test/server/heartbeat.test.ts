import { SECOND } from '@tradesman/contract/rules/durations';
import { HEARTBEAT_SECONDS } from '@tradesman/contract/rules/heartbeat';
import { afterAll, expect, test, vi } from 'vitest';
import { newCustomer } from '../support/people';
import { stopKeptServer, useOwnServer } from './use-server';

await stopKeptServer();

vi.useFakeTimers({
  toFake: ['setInterval', 'clearInterval'],
  shouldAdvanceTime: true,
  shouldClearNativeTimers: true,
});
afterAll(() => void vi.useRealTimers());
const server = useOwnServer();

test('a stream with no news carries a comment at once, and at each heartbeat', async () => {
  const { token } = await newCustomer(server);
  const { body } = await fetch(`${server.url}/notifications/stream`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const reader = body!.pipeThrough(new TextDecoderStream()).getReader();
  for (let beat = 0; beat < 3; beat++) {
    expect((await reader.read()).value).toBe(':\n\n');
    vi.advanceTimersByTime(HEARTBEAT_SECONDS * SECOND);
  }
});
