/** How many cases a costly property tries. `TEST_EFFORT=10` makes that ten times as many. */
export const cases = (usual: number) => usual * Number(process.env.TEST_EFFORT ?? 1);
