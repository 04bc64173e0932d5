/** For uqr: the clear border that readers need, and enough correction for a scuffed card. */
export const QR_OPTIONS = { border: 4, ecc: 'M' } as const;

/** A code's dark squares as one SVG path, with a rectangle for each run of them. */
export function qrOutline(rows: boolean[][]): { viewBox: string; path: string } {
  const runs = rows.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ 0: { length }, index: x }) => `M${x} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { viewBox: `0 0 ${rows.length} ${rows.length}`, path: runs.join('') };
}
