import type { Kysely, Transaction } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { BlockTables } from './tables/blocks';
import type { BookingTables } from './tables/bookings';
import type { CalendarTables } from './tables/calendars';
import type { MessageTables } from './tables/messages';
import type { ModerationTables } from './tables/moderation';
import type { MonitoringTables } from './tables/monitoring';
import type { NotificationTables } from './tables/notifications';
import type { PhotoTables } from './tables/photos';
import type { PlaceTables } from './tables/places';
import type { ProposalTables } from './tables/proposals';
import type { QualificationTables } from './tables/qualifications';
import type { QueueTables } from './tables/queue';
import type { RateLimitTables } from './tables/rate-limits';
import type { ReviewTables } from './tables/reviews';
import type { SearchTables } from './tables/search';
import type { TradespersonTables } from './tables/tradespeople';

export interface Tables
  extends
    AccountTables,
    BlockTables,
    BookingTables,
    CalendarTables,
    MessageTables,
    ModerationTables,
    MonitoringTables,
    NotificationTables,
    PhotoTables,
    PlaceTables,
    ProposalTables,
    QualificationTables,
    QueueTables,
    RateLimitTables,
    ReviewTables,
    SearchTables,
    TradespersonTables {}

/** The pool, one connection or a transaction. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
