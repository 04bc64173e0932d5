import { withPatientDatabase } from '@tradesman/server/db/database';
import { generate, PostgresDialect } from 'kysely-codegen';

export const TABLE_TYPES_FILE = new URL('../server/src/db/tables.ts', import.meta.url);

// As `db/database.ts` has the driver read them.
const DRIVER_TYPES = { int8: 'number', numeric: 'number', date: 'string', timestamptz: 'Date' };

/** The text and JSON columns that hold something narrower than PostgreSQL knows. */
const NARROWER_TYPES = {
  'availability.auto_confirm': 'Generated<AutoConfirm>',
  'availability.extra_hours': 'JSONColumnType<ExtraHours[], string | undefined>',
  'availability.rules': 'JSONColumnType<AvailabilityRule[]>',
  'availability.slot_minutes': 'SlotLength',
  'bookings.booked_as': "'day' | 'look' | null",
  'bookings.cancel_cause': 'CancelCause | null',
  'bookings.cancel_side': 'Role | null',
  'bookings.no_show_side': 'Role | null',
  'bookings.series': 'StoredSeries | null',
  'bookings.status': 'BookingStatus',
  'calendars.problem': 'CalendarProblem | null',
  'client_errors.report': 'JSONColumnType<ErrorReport>',
  'email_addresses.status': "Generated<'unconfirmed' | 'confirmed' | 'disowned'>",
  'enquiries.reason_by': 'Role | null',
  'enquiries.status': 'EnquiryStatus',
  'job_events.kind': 'JobEventKind',
  'job_events.status': 'BookingStatus',
  'jobs.answer': 'JobAnswer | null',
  'jobs.trades': 'Trade[]',
  'jobs.urgent_rates': 'Rates | null',
  'listings.trades': 'Trade[]',
  'notifications.kind': 'NotificationKind',
  'operator_actions.action': 'OperatorAction',
  'photos.use': 'PhotoUse | null',
  'places.kind': 'PlaceKind',
  'profiles.on_call_rates': 'Rates | null',
  'profiles.trades': 'Trade[]',
  'proposals.booking_status': 'BookingStatus',
  'proposals.proposer': 'Role',
  'proposals.status': 'Generated<ProposalStatus>',
  'qualifications.kind': 'QualificationKind',
  'quotes.lines': 'JSONColumnType<Line[]>',
  'quotes.status': 'QuoteStatus',
  'quotes.visits': 'JSONColumnType<Visit[]>',
  'reports.kind': 'ReportKind',
  'reports.reason': 'ReportReason',
  'unmet_searches.trade': 'Trade | null',
  'usage_counts.event': 'UsageEvent',
  'users.language': 'Generated<Language>',
  'users.role': 'Role',
};

const IMPORTED_FROM = {
  AutoConfirm: '@tradesman/contract/api/availability',
  AvailabilityRule: '@tradesman/contract/rules/working-hours',
  BookingStatus: '@tradesman/contract/rules/booking-status',
  CalendarProblem: '@tradesman/contract/rules/outside-calendars',
  CancelCause: '@tradesman/contract/rules/booking-status',
  EnquiryStatus: '@tradesman/contract/rules/enquiries',
  ErrorReport: '@tradesman/contract/api/monitoring',
  ExtraHours: '@tradesman/contract/rules/working-hours',
  JobAnswer: '@tradesman/contract/rules/booking-status',
  JobEventKind: '@tradesman/contract/rules/booking-status',
  Language: '@tradesman/contract/text/language',
  Line: '@tradesman/contract/rules/totals',
  NotificationKind: '@tradesman/contract/api/notifications',
  OperatorAction: '@tradesman/contract/api/moderation',
  PhotoUse: '@tradesman/contract/api/photos',
  PlaceKind: '@tradesman/contract/api/places',
  ProposalStatus: '@tradesman/contract/rules/proposals',
  QualificationKind: '@tradesman/contract/api/qualifications',
  QuoteStatus: '@tradesman/contract/rules/quotes',
  Rates: '@tradesman/contract/rules/rates',
  ReportKind: '@tradesman/contract/api/reports',
  ReportReason: '@tradesman/contract/api/reports',
  Role: '@tradesman/contract/rules/roles',
  SlotLength: '@tradesman/contract/rules/working-hours',
  StoredSeries: './stored-series',
  Trade: '@tradesman/contract/rules/trades',
  UsageEvent: '@tradesman/contract/api/monitoring',
  Visit: '@tradesman/contract/api/own-jobs',
};

/** The text of `TABLE_TYPES_FILE`, from a database that has just been migrated. */
export function generateTableTypes(databaseUrl: string): Promise<string> {
  return withPatientDatabase(databaseUrl, (db) =>
    generate({
      db: db.withoutPlugins(),
      dialect: new PostgresDialect(),
      includePattern: 'public.*',
      camelCase: true,
      typeMapping: DRIVER_TYPES,
      overrides: { columns: NARROWER_TYPES },
      customImports: IMPORTED_FROM,
      outFile: null,
    }),
  );
}
