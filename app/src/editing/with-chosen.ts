/** The usual choices in order, plus the saved one, since the API takes more values than a picker lists. */
export function withChosen(usual: readonly number[], chosen: number): number[] {
  return [...new Set([...usual, chosen])].sort((a, b) => a - b);
}
