import { router, useRoute } from 'expo-router';
import { goBack } from '../../../ui/go-back';

/** Back, for a form about one tradesperson. If a link opened it, their profile stands for the page that held the link. */
export function useBackToProfile(tradespersonId: string | undefined): () => void {
  const wasOpenedByLink = !!useRoute().path;
  return wasOpenedByLink && tradespersonId ? () => router.replace(`/tradesperson/${tradespersonId}`) : goBack;
}
