import { sendSMSAsync } from 'expo-sms';
import { overOpenSheets } from '../../ui/layers';
import type { ComposeText } from '../share';
import { onceForTwoTaps } from './two-taps';

// Not an `sms:` link, which Apple says must hold no text.
export const phoneComposeText: ComposeText = onceForTwoTaps(async (digits, body) => {
  await overOpenSheets(() => sendSMSAsync(digits, body));
});
