import type { PushMessage } from '@tradesman/contract/api/notifications';
import type { CreatePushChannel } from '../../app/src/device/push-channel';

/** A PushChannel with no connection: hand `create` to the app, then `raise` messages in process. */
export function localPushChannel() {
  const open = new Set<((message: PushMessage) => void)[]>();
  const log: PushMessage[] = [];

  const create: CreatePushChannel = () => {
    const onMessage: ((message: PushMessage) => void)[] = [];
    const onGap: (() => void)[] = [];
    return {
      onMessage: (listener) => onMessage.push(listener),
      onGap: (listener) => onGap.push(listener),
      register() {
        open.add(onMessage);
        onGap.forEach((listener) => listener());
        return () => void open.delete(onMessage);
      },
    };
  };

  function raise(message: PushMessage) {
    log.push(message);
    [...open].flat().forEach((listener) => listener(message));
  }
  return { create, raise, log };
}
