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
    read: Generated<boolean>;
    createdAt: Date;
  };
}
