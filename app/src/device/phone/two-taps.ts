import { OPENING_TIME } from '../../ui/layers';

/** A second tap while the system's screen is opening shares the first one's result. Its library would refuse it. */
export function onceForTwoTaps<Args extends unknown[], Result>(
  open: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  let opening: { result: Promise<Result>; since: number } | undefined;
  return (...args) => {
    if (!opening || Date.now() - opening.since >= OPENING_TIME)
      opening = { result: open(...args).finally(() => (opening = undefined)), since: Date.now() };
    return opening.result;
  };
}
