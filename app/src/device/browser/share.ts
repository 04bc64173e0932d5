import { asMessage, type Share } from '../share';

export const browserShare: Share = async (link) => {
  try {
    await navigator.share(link);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    // Many desktop browsers have no share sheet.
    await navigator.clipboard.writeText(asMessage(link));
    return 'copied';
  }
};
