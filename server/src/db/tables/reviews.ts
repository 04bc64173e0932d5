import type { Generated, GeneratedAlways } from 'kysely';

export interface ReviewTables {
  reviews: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    bookingId: string;
    customerId: string;
    tradespersonId: string;
    serviceName: string;
    stars: number;
    comment: string | null;
    reply: string | null;
    firstRepliedAt: Date | null;
    replyRemoved: Generated<boolean>;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
  starCounts: {
    tradespersonId: string;
    counts: number[];
  };
}
