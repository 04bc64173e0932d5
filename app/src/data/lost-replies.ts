import { onlineManager } from '@tanstack/react-query';
import { creates, type Answer, type Endpoint, type Sent } from '@tradesman/contract/api/endpoint';
import { HOUR, MINUTE, SECOND } from '@tradesman/contract/rules/durations';
import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyValueStore } from '../device/storage';
import { showToast } from '../ui/toast';
import { ApiFailure, failedWith } from './client';
import { useSession } from './session';

// A change that got no reply may or may not have been saved. Sending it again is safe, and is how the app finds out.

const QUICK_TRIES = 3;
const LONGEST_PAUSE = 8 * SECOND;
const FORM_TRIES_FOR = 15 * MINUTE;
const KEY_KEPT_FOR = HOUR;

export const mayHaveArrived = (error: unknown): boolean => failedWith(error, 'unreachable', 'unavailable');

/** Makes a few quick tries, and then more for as long as `goesOn` says. */
export async function untilAnswered<T>(
  send: (isRepeat: boolean) => Promise<T>,
  goesOn: (error: unknown) => boolean = () => false,
): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await send(tries > 1);
    } catch (error) {
      const triesAgain = (): boolean => tries < QUICK_TRIES || goesOn(error);
      if (!mayHaveArrived(error) || !triesAgain()) throw error;
      await pause(Math.min(2 ** tries * 250, LONGEST_PAUSE));
      if (!triesAgain()) throw error;
    }
  }
}

/** It ends early if the connection comes back. */
function pause(ms: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, ms);
    const stopWatching = onlineManager.subscribe((online) => online && end());
    function end(): void {
      clearTimeout(timer);
      stopWatching();
      resolve();
    }
  });
}

interface Unanswered {
  subject: string;
  key: string;
  until: number;
}

/** The key stays on the device until it has worked, so that asking again later, even after a restart, is a repeat. */
export async function withKey<T>(
  storage: KeyValueStore,
  { path }: Endpoint,
  about: unknown,
  send: (headers: { 'idempotency-key': string }) => Promise<T>,
): Promise<T> {
  const name = `unanswered.${path}`;
  const subject = JSON.stringify(about);
  const last = JSON.parse((await storage.getItem(name).catch(() => null)) ?? 'null') as Unanswered | null;
  const key = last?.subject === subject && last.until > Date.now() ? last.key : randomUUID();
  // A full disk must not stop the request.
  const keep = (): Promise<void> =>
    storage.setItem(name, JSON.stringify({ subject, key, until: Date.now() + KEY_KEPT_FOR })).catch(() => {});

  await keep();
  try {
    const answer = await send({ 'idempotency-key': key });
    await storage.removeItem(name).catch(() => {});
    return answer;
  } catch (error) {
    // The tries may have taken long, as when the phone slept.
    await keep();
    throw error;
  }
}

export interface RepeatOptions<E extends Endpoint> {
  /** What makes two requests to create the same wish. By default, all that they send. */
  about?: (sent: Sent<E>) => unknown;
  /** A repeat may be refused just because the first try worked. This gives the result then, or throws the refusal. */
  findOut?: (refusal: ApiFailure, sent: Sent<E>) => Promise<Answer<E>>;
}

/** Sends a change, and sees it through a lost reply. */
export function useSeeThrough<E extends Endpoint>(
  endpoint: E,
  { about = (sent) => sent, findOut }: RepeatOptions<E>,
): (sent: Sent<E>) => Promise<Answer<E>> {
  const { t } = useTranslation();
  const { api, account } = useSession();
  const isOnShow = useIsOnShow();

  async function sendOnce(sent: Sent<E>, isRepeat: boolean): Promise<Answer<E>> {
    try {
      return await api(endpoint, sent);
    } catch (error) {
      if (!isRepeat || !(error instanceof ApiFailure) || mayHaveArrived(error)) throw error;
      if (findOut) return findOut(error, sent);
      // The first try has removed or closed it.
      if (!endpoint.response && ['not_found', 'wrong_status'].includes(error.code))
        return undefined as Answer<E>;
      throw error;
    }
  }

  return (sent) => {
    // Such a change as "On my way" would be untrue if it arrived much later.
    if (!account || !creates(endpoint)) return untilAnswered((isRepeat) => sendOnce(sent, isRepeat));

    const giveUpAt = Date.now() + FORM_TRIES_FOR;
    let hasSaidSo = false;
    function goesOn(error: unknown): boolean {
      if (!failedWith(error, 'unreachable') || !isOnShow() || Date.now() > giveUpAt) return false;
      if (!hasSaidSo) showToast('info', t('stillTrying'));
      hasSaidSo = true;
      return true;
    }
    return withKey(account.storage, endpoint, about(sent), (headers) =>
      untilAnswered((isRepeat) => sendOnce({ ...sent, headers }, isRepeat), goesOn),
    );
  };
}

function useIsOnShow(): () => boolean {
  const navigation = useNavigation();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return () => mounted.current && navigation.isFocused();
}
