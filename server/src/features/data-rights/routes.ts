import type { Feature } from '../../feature';

/** Export and deletion, over the personal data that the other features declare. */
export function dataRights(_features: Feature[]): Feature {
  return { routes: [] };
}
