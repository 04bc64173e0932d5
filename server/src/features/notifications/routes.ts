import { notificationsApi } from '@tradesman/contract/api/notifications';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { openStream } from './open-stream';

export const notifications: Feature = { routes: [route(notificationsApi.stream, openStream)] };
