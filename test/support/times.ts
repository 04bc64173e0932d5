/** Does the work that many times at once. */
export const times = <T>(count: number, work: (index: number) => T) =>
  Promise.all(Array.from({ length: count }, async (_, index) => work(index)));
