import type { PushMessage } from '@tradesman/contract/api/notifications';
import type { Network } from './network';

/** How stream events reach the app while it runs. */
export interface PushChannel {
  /** Opens the channel, and keeps it open until the returned function is called. */
  register: () => () => void;
  onMessage: (listener: (message: PushMessage) => void) => void;
  /** Called when messages may have been missed, so that the app fetches what it shows again. */
  onGap: (listener: () => void) => void;
}

export interface PushConnection {
  serverUrl: string;
  network: Pick<Network, 'fetch'>;
  token: string;
}

export type CreatePushChannel = (connection: PushConnection) => PushChannel;
