import type { NotificationKind } from '@tradesman/contract/api/notifications';
import type { Generated, GeneratedAlways } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: string;
    seq: GeneratedAlways<number>;
    userId: string;
    bookingId: string | null;
    kind: NotificationKind;
    title: string;
    body: string;
    plainBody: string;
    onceKey: string | null;
    read: Generated<boolean>;
    alerted: Generated<boolean>;
    alertUntil: Date | null;
    topic: string | null;
    pushTo: Generated<string[]>;
    createdAt: Date;
  };
  channels: { sessionId: string; id: string };
  pushTokens: { sessionId: string; token: string };
}
