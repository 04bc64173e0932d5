import type { CreatePushChannel } from './push-channel';

export const createEventStreamChannel: CreatePushChannel = () => {};
