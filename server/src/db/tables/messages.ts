import type { Generated, GeneratedAlways } from 'kysely';

export interface MessageTables {
  messages: {
    id: string;
    seq: GeneratedAlways<number>;
    bookingId: string;
    senderId: string;
    recipientId: string;
    text: string;
    read: Generated<boolean>;
    createdAt: Date;
  };
}
