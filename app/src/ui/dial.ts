import { dialled } from '@tradesman/contract/rules/whom-to-call';
import { Linking } from 'react-native';
import { spacedPhone } from '../text/spaced-phone';
import { showToast } from './toast';

/** A tablet cannot call, and an iPhone can answer the same when the user cancels. So this shows the number, and no error. */
export function dial(phone: string): Promise<void> {
  return Linking.openURL(`tel:${dialled(phone)}`).catch(() => showToast('info', spacedPhone(phone)));
}
