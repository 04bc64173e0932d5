import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tradesman/contract/rules/durations';
import { Expo } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';

export type PushService = Pick<Expo, 'sendPushNotificationsAsync' | 'getPushNotificationReceiptsAsync'>;

// Expo allows 600 in any second. At this pace, a second holds at most five full requests and the start of a sixth.
const MESSAGES_PER_SECOND = 500;
// The SDK would wait five minutes, and hold up the queue for as long.
const TIMEOUTS = { headersTimeout: 15 * SECOND, bodyTimeout: 15 * SECOND };

export function createExpoPush(
  accessToken: string | undefined,
  httpAgent: Dispatcher = new Agent(TIMEOUTS),
): PushService {
  const expo = new Expo({ accessToken, httpAgent });
  let nextTurn = Promise.resolve();
  return {
    async sendPushNotificationsAsync(messages) {
      const turn = nextTurn;
      nextTurn = turn.then(() => sleep((messages.length / MESSAGES_PER_SECOND) * SECOND));
      await turn;
      return expo.sendPushNotificationsAsync(messages);
    },
    getPushNotificationReceiptsAsync: (ids) => expo.getPushNotificationReceiptsAsync(ids),
  };
}
