import { Share as ShareSheet } from 'react-native';
import { overOpenSheets } from '../../ui/layers';
import { asMessage, type Share } from '../share';
import { onceForTwoTaps } from './two-taps';

export const phoneShare: Share = onceForTwoTaps(async (link) => {
  // Android drops a separate `url`.
  const { action } = await overOpenSheets(() => ShareSheet.share({ message: asMessage(link) }));
  return action === ShareSheet.dismissedAction ? 'cancelled' : 'shared';
});
