// `npm test` must fit in ten minutes on two cores. `TEST_EFFORT=5` gives it leave to take longer.
const effort = Number(process.env.TEST_EFFORT ?? 1);

export const isThorough = effort > 1;

/** How many cases a costly property tries. */
export const cases = (usual: number) => usual * effort;
