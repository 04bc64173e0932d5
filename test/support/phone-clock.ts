/**
 * What a test's phone shows as it starts, whatever today's date. The app goes by that until the server first answers.
 * It is 17 hours ahead of `THURSDAY_NOON`, so that a screen which keeps to the phone's clock is noticed.
 */
export const PHONE_TIME = Date.parse('2027-01-08T04:00Z');

/** Moves `Date`, and leaves the timers real. It names nothing outside itself, so it can be sent to a page. */
export function moveClockBy(milliseconds: number) {
  const realNow = Date.now;
  Date.now = () => realNow() + milliseconds;
  globalThis.Date = new Proxy(Date, {
    construct: (date, given, kind) => Reflect.construct(date, given.length > 0 ? given : [date.now()], kind),
  });
}
