import type { ComingReminder, PushMessage } from '@tradesman/contract/api/notifications';
import type { Alerts } from '../../device/alerts';
import type { KeyValueStore } from '../../device/storage';

const STORAGE_KEY = 'alerts';
const KEYS_KEPT = 300;

/**
 * Raises each alert once, whether the server's reminder or the device's own comes first. Alarms go off while the app
 * is closed, so it stores every key handed to the system: one that is no longer pending there has been raised.
 */
export class LocalAlerts {
  #turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly alerts: Pick<Alerts, 'permission' | 'show' | 'whileClosed'>,
    private readonly storage: KeyValueStore,
    /** For when the system may not or cannot alert. */
    private readonly showInApp: (message: PushMessage) => void,
  ) {}

  raise(key: string, message: PushMessage): Promise<void> {
    return this.#inTurn(async (handed, pending, permitted) => {
      if (pending.has(key)) await this.alerts.whileClosed?.alarms.cancel(key);
      else if (handed.has(key)) return;
      handed.add(key);
      if (permitted) await this.alerts.show(key, message).catch(() => this.showInApp(message));
      else this.showInApp(message);
    });
  }

  /** Makes these the device's only alarms. */
  async schedule(reminders: ComingReminder[], serverNow: Date): Promise<void> {
    const alarms = this.alerts.whileClosed?.alarms;
    if (!alarms) return;
    const deviceAhead = Date.now() - serverNow.getTime();
    await this.#inTurn(async (handed, pending, permitted) => {
      for (const { at, message } of permitted ? reminders : []) {
        const key = message.data.alertKey;
        if (!key || (handed.has(key) && !pending.has(key))) continue;
        await alarms.set(key, message, new Date(Date.parse(at) + deviceAhead));
        pending.delete(key);
        // To the end, among the keys that are kept longest.
        handed.delete(key);
        handed.add(key);
      }
      for (const key of pending) {
        await alarms.cancel(key);
        handed.delete(key);
      }
    });
  }

  #inTurn(
    work: (handed: Set<string>, pending: Set<string>, permitted: boolean) => Promise<void>,
  ): Promise<void> {
    const done = this.#turn.then(async () => {
      const handed = new Set(JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]') as string[]);
      const permitted = (await this.alerts.permission()) === 'granted';
      await work(handed, new Set(await this.alerts.whileClosed?.alarms.pending()), permitted);
      await this.storage.setItem(STORAGE_KEY, JSON.stringify([...handed].slice(-KEYS_KEPT)));
    });
    this.#turn = done.catch(() => {});
    return done;
  }
}
