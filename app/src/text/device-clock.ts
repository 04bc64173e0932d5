import { MINUTE } from '@tradesman/contract/rules/durations';

/** What this device's clock shows at that instant, as `2030-01-31T09:00`. */
export function onDeviceClock(instant: string | Date): string {
  const moment = new Date(instant);
  return new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);
}

export function differsFromDeviceClock(localTime: string): boolean {
  return !localTime.startsWith(onDeviceClock(localTime));
}
