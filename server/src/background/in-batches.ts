/** Repeats `takeBatch`, which says how many rows it took, until it takes fewer than `size`. */
export async function inBatches(size: number, takeBatch: () => Promise<number>): Promise<void> {
  let taken = size;
  while (taken === size) taken = await takeBatch();
}
